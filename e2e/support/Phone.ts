import type {Locator, Page} from '@playwright/test';

import type {Position} from '@hitoiki/domain';

import type {Device} from '../../dev/preview/device';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export interface Launch extends Partial<Device> {
  as?: {token: string; read(path: string): Promise<unknown>};
  /** What the app has stored. By default, only that the notice was accepted. */
  stored?: Record<string, unknown>;
}

export const standingAt = (
  place: Position,
  accuracyM = 15,
): Device['location'] => ({
  kind: 'found',
  fix: {lat: place.lat, lng: place.lng, accuracyM},
});

/** The app in the browser, worked by the roles and names that people get. */
export class Phone {
  /** Each API request, as "GET /path?query". */
  readonly requests: string[] = [];

  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {
    page.on('request', request => {
      if (request.resourceType() !== 'xhr') return;
      this.requests.push(
        `${request.method()} ${request.url().replace(url, '')}`,
      );
    });
  }

  async launch({as, stored, ...device}: Launch = {}) {
    const values = {
      ageNoticeAccepted: true,
      user: await as?.read('/me'),
      ...stored,
    };
    await this.page.goto(`${this.url}/dev/state`);
    await this.page.evaluate(entries => {
      for (const [key, value] of entries) {
        localStorage.setItem(`app.${key}`, JSON.stringify({version: 1, value}));
      }
    }, Object.entries(values));
    await this.set({token: as?.token ?? null, ...device});
    await this.restart();
  }

  async restart() {
    await this.page.goto(`${this.url}/app.html`);
  }

  set(changes: Partial<Device>) {
    return this.page.evaluate(entries => {
      for (const [part, value] of entries) {
        localStorage.setItem(`device.${part}`, JSON.stringify(value));
        dispatchEvent(new StorageEvent('storage', {key: `device.${part}`}));
      }
    }, Object.entries(changes));
  }

  /** What the app asked of the phone: links, haptics, the review prompt. */
  calls = () =>
    this.page.evaluate(
      () =>
        JSON.parse(localStorage.getItem('device.calls') ?? '[]') as string[],
    );

  storage = () => this.page.evaluate(() => JSON.stringify(localStorage));

  searches = () => this.requests.filter(line => line.startsWith('GET /spots?'));

  role(role: Role, name?: Name) {
    return this.page.getByRole(role, {name, exact: true});
  }

  text(text: Name) {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  button = (name: Name) => this.role('button', name);
  field = (name: Name) => this.role('textbox', name);
  tap = (name: Name) => this.button(name).click();
  openTab = (name: Name) => this.role('tab', name).click();
  alert = (text: Name) => this.role('alert').filter({hasText: text});
  card = () => this.role('group', /^(Selected spot|選択中のスポット)$/);
  row = (name: string) => this.button(new RegExp(`^${name}, `));
  voteButton = (name: string) => this.role('radio', name);
  map = () => this.page.getByTestId('map').filter({visible: true});
  pin = (name: string) => this.map().locator(`img[alt^="${name}"]`);

  rowNames = () =>
    this.button(/\d+ votes?/).evaluateAll(rows =>
      rows
        .sort(
          (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
        )
        .map(row => row.ariaLabel?.split(', ')[0]),
    );

  async openFromList(name: string) {
    await this.tap(/^(List|リスト)$/);
    await this.row(name).click();
  }

  async drag(target: Locator, dx: number, dy: number) {
    const {x, y, width, height} = (await target.boundingBox())!;
    const start = {x: x + width / 2, y: y + height / 4};
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x + dx, start.y + dy, {steps: 8});
    await this.page.mouse.up();
  }

  /** Holds matching replies back, after the server has given them. */
  async holdReplies(pattern: RegExp, times?: number) {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    await this.page.route(
      pattern,
      async route => {
        const response = await route.fetch();
        await released;
        await route.fulfill({response});
      },
      {times},
    );
    return release;
  }
}
