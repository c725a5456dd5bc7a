import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { closeSheet, openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { SOURCES, type ImportSource } from './sources';

/** A tile opens the instructions for exporting from its app. */
export function SourceGrid({ onChooseFile }: { onChooseFile(): void }) {
  return (
    <Row gap="sm" align="stretch" wrap>
      {(Object.keys(SOURCES) as ImportSource[]).map((source) => (
        <Touchable
          key={source}
          style={styles.tile}
          onPress={() => openSheet(<SourceSheet source={source} onChooseFile={onChooseFile} />)}
        >
          <Card style={styles.card}>
            <IconBadge icon={SOURCES[source].icon} area={SOURCES[source].area} />
            <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
              {SOURCES[source].name}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

function SourceSheet({ source, onChooseFile }: { source: ImportSource; onChooseFile(): void }) {
  const { t } = useTranslation();
  const { name, icon, area } = SOURCES[source];

  function chooseFile(): void {
    closeSheet();
    onChooseFile();
  }

  return (
    <>
      <SheetTitle title={name} badge={{ icon, area }} />
      <Text tone="textMuted">{t(`importSources.${source}.contents`)}</Text>
      <Card area={area} style={styles.instructions}>
        <Text weight="semibold">{t('dataImport.howToExport')}</Text>
        <Text>{t(`importSources.${source}.instructions`)}</Text>
      </Card>
      <SheetFooter>
        <Button label={t('dataImport.haveFile')} tone="profile" onPress={chooseFile} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '30%', flexGrow: 1 },
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
  instructions: { gap: spacing.xs },
});
