import { useState, type ReactElement } from 'react';
import { Avatar } from '@/src/components/Avatar';
import { ClearButton } from '@/src/components/form/ClearButton';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { FieldBox } from '@/src/components/form/InputBox';
import { useFormField } from '@/src/components/form/useFormField';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { Tag } from '@/src/components/Tag';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SIZES, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { MemberPickerSheet } from './MemberPickerSheet';

const MAX_CHIP_COUNT = 12;

interface MemberFieldProps extends FieldProps {
  isSingle?: boolean;
  /** Adds a button that clears the field. */
  isOptional?: boolean;
  excludedIds?: string[];
}

/** A form field whose value is a `UserSummary[]`. */
export function MemberField({
  name,
  label,
  hint,
  isSingle,
  isOptional,
  excludedIds,
}: MemberFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { value: people, error, setValue } = useFormField<UserSummary[]>(name);
  const [isOpen, setIsOpen] = useState(false);
  const names = people.map((person) => person.displayName).join(t('common.listSeparator'));
  const canClear = isOptional && people.length > 0;
  const openIcon = isSingle ? (
    <Icon name="chevron-forward" size={18} />
  ) : (
    <Icon name="add-circle" size={24} color="link" />
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox hasError={error !== undefined}>
        <Touchable
          aria-label={label}
          aria-valuetext={names}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Row isFlexible canWrap>
            {people.length === 0 && (
              <Typography color="secondaryText">{t('common.choose')}</Typography>
            )}
            {people.slice(0, MAX_CHIP_COUNT).map((person) => (
              <Row key={person.id} style={styles.chip}>
                <Avatar person={person} size={26} />
                <Typography variant="secondary" numberOfLines={1} style={styles.name}>
                  {person.displayName}
                </Typography>
              </Row>
            ))}
            {people.length > MAX_CHIP_COUNT && <Tag label={`+${people.length - MAX_CHIP_COUNT}`} />}
          </Row>
          {!canClear && openIcon}
        </Touchable>
        {canClear && (
          <ClearButton label={t('common.clearField', { label })} onPress={() => setValue([])} />
        )}
      </FieldBox>
      <MemberPickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        initialSelection={people}
        excludedIds={excludedIds}
        isSingle={isSingle}
        onConfirm={setValue}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingEnd: SPACING.md,
  },
  chip: {
    maxWidth: '100%',
    padding: 3,
    paddingEnd: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
}));
