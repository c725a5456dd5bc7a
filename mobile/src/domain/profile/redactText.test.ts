import { redactText } from './redactText';
import cases from '../../../../contract/redaction.json';

test.each(cases)('"$text" becomes "$expected"', ({ hiddenTopics, text, expected }) => {
  const isShown = (topic: string) => !hiddenTopics.some((hiddenTopic) => hiddenTopic === topic);
  const tracking = {
    calories: isShown('calories'),
    weight: isShown('weight'),
    workouts: isShown('workouts'),
  };

  expect(redactText(text, tracking)).toBe(expected);
});
