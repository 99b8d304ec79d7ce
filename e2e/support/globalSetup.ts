import {buildPreview} from '../../dev/preview/buildPreview';

// The development build, so that React's warnings fail the tests too.
export default async function globalSetup() {
  process.env.PREVIEW_FOLDER = await buildPreview('development');
}
