import AxeBuilder from '@axe-core/playwright';

import {MAX_LENGTH} from '@hitoiki/domain';

import {seedSampleData} from '../dev/sample/seed';
import {offset} from '../dev/testing/places';
import {hideSpot} from '../server/src/moderation/decisions';
import {en} from '../src/i18n/en';
import {ja} from '../src/i18n/ja';
import {expect, test} from './support/test';

const SETTINGS = [
  {
    name: 'en',
    words: en,
    locale: 'en-GB',
    width: 390,
    height: 844,
    textScale: 1,
  },
  {
    name: 'ja',
    words: ja,
    locale: 'ja-JP',
    width: 390,
    height: 844,
    textScale: 1,
  },
  {
    name: 'en-large',
    words: en,
    locale: 'en-GB',
    width: 320,
    height: 640,
    textScale: 2,
  },
  {
    name: 'ja-large',
    words: ja,
    locale: 'ja-JP',
    width: 320,
    height: 640,
    textScale: 2,
  },
];

const DETAILS = {
  verified: '東口広場喫煙所',
  warning: '三丁目交差点喫煙所',
  doubted: '南口デッキ喫煙所',
  'two-votes': '西口ロータリー喫煙所',
  split: '大通り高架下喫煙所',
  'no-votes': '甲州街道緑道喫煙所',
};

const LONGEST = Object.fromEntries(
  ['name', 'address', 'hoursText', 'entranceNote', 'conditionNote'].map(
    field => [field, 'W'.repeat(MAX_LENGTH[field])],
  ),
);

/** Text that runs off the side. The row of filter chips scrolls, and may. */
function overflowingText() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      text =>
        text.checkVisibility() &&
        !text.closest('[role=checkbox], [aria-hidden=true], input'),
    )
    .filter(
      text =>
        text.getBoundingClientRect().right > innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1,
    )
    .map(text => text.textContent);
}

for (const {name, words: w, locale, width, height, textScale} of SETTINGS) {
  test.describe(`every screen is accessible and fits (${name})`, () => {
    test.use({locale, viewport: {width, height}});
    test.slow();

    let check;
    test.beforeEach(async ({server, page}) => {
      await seedSampleData(server.context);
      check = async (screen, ready) => {
        await expect(ready.first()).toBeVisible();
        await page.evaluate(() =>
          Promise.allSettled([
            document.fonts.ready,
            ...document.getAnimations().map(it => it.finished),
          ]),
        );
        const {violations} = await new AxeBuilder({page})
          .setLegacyMode()
          .analyze();
        await page.screenshot({
          path: `test-results/screens/${name}/${screen}.png`,
        });
        const serious = violations.filter(
          ({impact}) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(overflowingText), screen).toEqual([]);
      };
    });

    test('as a visitor', async ({server, phone}) => {
      await phone.launch({textScale, stored: {ageNoticeAccepted: false}});
      await check('first-launch', phone.role('switch'));
      await phone.tap(w.firstLaunch.agree);
      await check('map', phone.card());
      await phone.tap(w.map.list);
      await check('list', phone.row(DETAILS.verified));
      await phone.tap(w.map.map);

      await server.addSpot({...LONGEST, ...offset(9000)});
      for (const [state, spot] of Object.entries({
        ...DETAILS,
        longest: LONGEST.name,
      })) {
        await phone.role('searchbox').fill(spot);
        if (state === 'longest') await check('search', phone.row(spot));
        await phone.row(spot).click();
        if (/warning|doubted|longest/.test(state))
          await check(`map-${state}`, phone.card());
        await phone.tap(w.map.details);
        await check(`detail-${state}`, phone.text(w.strip.usable));
        await phone.tap(w.common.back);
      }

      await phone.openTab(w.tab.Settings);
      await check('settings', phone.role('switch'));
      for (const [screen, {title}] of Object.entries({
        ...w.notice,
        blocked: {title: w.settings.blocked},
      })) {
        await phone.tap(title);
        await check(`settings-${screen}`, phone.role('heading', title));
        await phone.tap(w.common.back);
      }

      await phone.openTab(w.tab.Favourites);
      await check('signed-out', phone.text(w.favourites.signedOut));
      await phone.tap(w.signIn.title);
      await phone.field(w.signIn.email).fill('someone@example.test');
      await check('sign-in', phone.field(w.signIn.email));
      await phone.tap(w.signIn.sendCode);
      await check('sign-in-code', phone.field(w.signIn.code));
    });

    test('with a bad signal and no location', async ({server, phone}) => {
      const release = await phone.holdReplies(/spots\?/, 1);
      server.conditions.network = 'failing';
      await phone.launch({
        textScale,
        location: {kind: 'denied'},
        stored: {filters: {tags: ['indoor', 'roofed']}},
      });
      await phone.tap(w.map.list);
      await check('list-loading', phone.role('progressbar'));
      release();
      await check('list-failed', phone.text(w.common.loadFailed));
      server.conditions.network = 'normal';
      await phone.tap(w.common.retry);
      await check('list-empty', phone.button(w.map.clearFilters));
      await phone.tap(w.map.clearFilters);
      await expect.poll(phone.storage).toContain(DETAILS.verified);

      server.conditions.network = 'offline';
      await phone.role('searchbox').fill(DETAILS.verified);
      await phone.row(DETAILS.verified).click();
      await check('list-offline', phone.text(w.common.offline));
      await phone.tap(w.map.map);
      await check('map-offline', phone.card());
      await phone.tap(w.map.details);
      await check('detail-offline', phone.text(w.comments.loadFailed));
    });

    test('as a moderator', async ({server, phone}) => {
      await hideSpot(server.context, (await server.addSpot()).id);
      await phone.launch({
        textScale,
        as: await server.signedIn({isModerator: true}),
      });
      const visit = async (button, screen, ready) => {
        await phone.tap(button);
        await check(screen, ready);
        await phone.tap(w.common.back);
      };

      await visit(w.map.addSpot, 'add-spot', phone.field(w.field.name));
      await phone.openTab(w.tab.Favourites);
      await check('favourites-empty', phone.text(w.favourites.none));
      await phone.openTab(w.tab.Map);
      await phone.tap(w.map.details);
      await phone.tap(w.favourites.add);
      await phone.voteButton(w.vote.usable).click();
      await check('detail-voted', phone.button(w.favourites.remove));
      await visit(
        w.spot.suggestEdit,
        'suggest-edit',
        phone.field(w.field.name),
      );
      await visit(w.comments.write, 'comment', phone.field(w.comments.yours));
      await visit(w.report.action, 'report', phone.field(w.form.note));
      await phone.tap(w.common.back);

      await phone.openTab(w.tab.Favourites);
      await check('favourites', phone.row(DETAILS.verified));
      await phone.openTab(w.tab.Account);
      await check('account', phone.button(w.account.signOut));
      await visit(
        w.account.changeName,
        'display-name',
        phone.field(w.account.displayName),
      );
      await visit(w.account.myPosts, 'my-posts', phone.text(w.account.noPosts));
      await phone.tap(w.account.delete);
      await check('delete-account', phone.role('dialog'));
      await phone.tap(w.common.cancel);

      await phone.tap(w.moderation.title);
      for (const [queue, tab] of Object.entries(w.moderation.queue)) {
        await phone.openTab(tab);
        await check(`moderation-${queue}`, phone.role('group'));
      }
    });
  });
}
