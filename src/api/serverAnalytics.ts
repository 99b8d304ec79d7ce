import axios from 'axios';

import type {Analytics} from '@/services/services';

import {REQUEST_TIMEOUT_MS} from './client';

/** Sends no token, so that an event cannot be tied to an account. */
export function serverAnalytics(apiUrl: string): Analytics {
  const client = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  return {
    async send(events) {
      await client.post('/events', {events});
    },
  };
}
