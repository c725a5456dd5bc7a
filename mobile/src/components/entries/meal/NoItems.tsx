import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { RECORD_APPEARANCES } from '../recordAppearances';

const MIN_HEIGHT_FOR_MESSAGE = 36;
const MIN_HEIGHT_FOR_ILLUSTRATION = 190;

/** Fills its parent's free space with as much as fits, and never makes the sheet scroll. */
export function NoItems() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const message = t('foods.emptyMessage');

  function renderContent() {
    if (height < MIN_HEIGHT_FOR_MESSAGE * fontScale) return null;
    if (height < MIN_HEIGHT_FOR_ILLUSTRATION * fontScale) {
      return (
        <Text variant="label" weight="regular" tone="textMuted" align="center">
          {message}
        </Text>
      );
    }
    return (
      <EmptyState {...RECORD_APPEARANCES.meals} title={t('foods.emptyTitle')} message={message} />
    );
  }

  return (
    <Column
      justify="center"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={StyleSheet.absoluteFill}
    >
      {renderContent()}
    </Column>
  );
}
