import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { Introduction } from '@/src/components/Introduction';
import { Column, Row } from '@/src/components/Layout';
import { Sheet } from '@/src/components/overlays/Sheet';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING, type ColorName } from '@/src/constants/theme';
import { subscribeToImportResults } from '@/src/features/customers/contactImport';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { ContactImportResult } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

function ResultCount({
  count,
  label,
  color,
}: {
  count: number;
  label: string;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  const countText = useTranslation().formatNumber(count);
  return (
    <Column isFlexible accessible aria-label={`${label}: ${countText}`} style={styles.count}>
      <Typography variant="display" color={color} isCentered>
        {countText}
      </Typography>
      <Typography variant="secondary" color="secondaryText" isCentered>
        {label}
      </Typography>
    </Column>
  );
}

/** Opens over whichever screen is shown, since a queued import may be sent much later. */
export function ImportResultSheet(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ContactImportResult | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    function showResult(newResult: ContactImportResult | null): void {
      setResult(newResult);
      setIsVisible(true);
    }
    return dispatch(subscribeToImportResults(showResult));
  }, [dispatch]);

  return (
    <Sheet isVisible={isVisible} onClose={() => setIsVisible(false)}>
      <Column gap="lg" style={styles.content}>
        <Introduction
          icon="checkmark"
          title={t('customers.import.result.title')}
          hint={t(
            result?.skippedCount
              ? 'customers.import.result.skippedHint'
              : 'customers.import.result.hint',
          )}
        />
        {result && (
          <Row gap="md">
            <ResultCount
              count={result.addedCount}
              label={t('customers.import.result.added')}
              color="success"
            />
            <ResultCount
              count={result.skippedCount}
              label={t('customers.import.result.skipped')}
              color="text"
            />
          </Row>
        )}
        <Button label={t('common.done')} onPress={() => setIsVisible(false)} />
      </Column>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SPACING.lg },
  count: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.background },
}));
