import { expect, test } from '../support/fixtures';

const VITAMINS_REMINDER = 'remind me to take my vitamins at 9 pm every day';

/** Phrasings from backend/dev/keyword_model/data/commands.toml. */
const EXAMPLES = [
  { earlier: ['my period started 2 days ago'], text: 'my period ended today', card: /Cycle/ },
  { earlier: ['toast and cheese'], text: 'no cheese on that', card: /Cheddar.*Revert/ },
  { earlier: ['cycled 30 minutes'], text: 'it was a swim, not a ride', card: /Swim.*Revert/ },
  { earlier: [VITAMINS_REMINDER], text: 'only on weekends', card: /Weekends.*Revert/ },
  { earlier: ['68 kg yesterday', '75 kg'], text: 'yes, really 75', card: /75\.0.*(Undo|Revert)/ },
  {
    earlier: ['oatmeal for breakfast on Tuesday'],
    text: 'same breakfast as Tuesday',
    card: /Oatmeal.*Undo/,
  },
  { earlier: ['pizza for lunch yesterday'], text: 'my usual lunch', card: /Cheese pizza.*Undo/ },
  { earlier: [VITAMINS_REMINDER], text: 'took my vitamins', card: /Take my vitamins.*Done/ },
  { earlier: [VITAMINS_REMINDER], text: 'pause my vitamins reminder', card: /Paused/ },
  { earlier: [], text: 'make it 9 glasses a day', card: /9 glasses.*was 8 glasses/ },
  { earlier: [], text: "I'm vegetarian", card: /I'm vegetarian.*Undo/ },
  { earlier: ["I'm vegetarian"], text: "forget that I'm vegetarian", card: /Forgotten.*Undo/ },
  { earlier: ['weighed 68 kg on Monday'], text: "remove Monday's weigh-in", card: /68\.0.*Delete/ },
  { earlier: [], text: 'I went for a run', card: /Running.*not saved yet.*Confirm/ },
  {
    earlier: ['3 glasses of water'],
    text: 'How much water today?',
    card: /Water · Today.*3 ?glasses/,
  },
];

for (const { earlier, text, card } of EXAMPLES) {
  test(`"${text}" shows its card`, async ({ phone }) => {
    await phone.signIn({ tier: 'promax' });
    for (const earlierText of earlier) {
      await phone.sendMessage(earlierText);
    }

    await phone.sendMessage(text);

    // The list is inverted, so the newest card is first.
    await expect(phone.page.getByRole('group').first()).toHaveText(card);
  });
}
