import { CheckCircle } from '@/components/ui/CheckCircle';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface Option<Value> {
  value: Value;
  label: string;
  /** The language of `label`, if it is not the app's. */
  language?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): unknown;
}

/** A sheet with one radio button for each value of a setting. */
export function OptionSheet<Value extends string>({ title, ...props }: OptionSheetProps<Value>) {
  return (
    <>
      <SheetTitle title={title} />
      <Section>
        <Column gap="sm" role="radiogroup" aria-label={title}>
          {props.options.map(({ value, label, language }) => {
            const isSelected = value === props.value;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                accessibilityLanguage={language}
                onPress={() => props.onSelect(value)}
              >
                <Row gap="md">
                  <Column grow>
                    <Text variant="heading" weight={isSelected ? 'semibold' : 'regular'}>
                      {label}
                    </Text>
                  </Column>
                  <CheckCircle isChecked={isSelected} area="profile" />
                </Row>
              </Touchable>
            );
          })}
        </Column>
      </Section>
    </>
  );
}
