import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/Button';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { TextField } from '@/src/components/form/TextField';
import { Column, Row } from '@/src/components/Layout';
import {
  RADIUS_RANGE_M,
  toRuleFields,
  type RuleFormValues,
} from '@/src/features/attendance/ruleForm';
import { usePosition } from '@/src/features/attendance/usePosition';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import type { Coordinates } from '@/src/services/device/types';
import { PositionNotice } from './PositionNotice';
import { WorkplaceMap } from './WorkplaceMap';

const COORDINATE_DECIMALS = 6;

interface PositionButtonProps {
  isLocating: boolean;
  onPress: () => void;
  onPosition: (position: Coordinates) => void;
}

function PositionButton({ isLocating, onPress, onPosition }: PositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { position, problem } = usePosition(isLocating);
  const reportPosition = useEffectEvent(onPosition);
  useEffect(() => {
    if (position) reportPosition(position);
  }, [position]);

  if (problem) return <PositionNotice problem={problem} />;
  return (
    <Button
      variant="surface"
      icon="locate"
      label={t('attendance.rules.usePosition')}
      isLoading={isLocating}
      onPress={onPress}
    />
  );
}

/** The rule form's location and radius, with a map once they are valid. */
export function WorkplaceFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<RuleFormValues>();
  const [isLocating, setIsLocating] = useState(false);
  const { lat, lng, radiusM } = toRuleFields(values);
  // The numeric keypads of iOS have no minus sign.
  const keyboardType =
    useServices().device.platform === 'ios' ? 'numbers-and-punctuation' : 'numeric';

  function applyPosition(position: Coordinates): void {
    setIsLocating(false);
    void setValues({
      ...values,
      lat: position.lat.toFixed(COORDINATE_DECIMALS),
      lng: position.lng.toFixed(COORDINATE_DECIMALS),
    });
  }

  return (
    <>
      <SectionTitle title={t('attendance.rules.workplace')} />
      <PositionButton
        isLocating={isLocating}
        onPress={() => setIsLocating(true)}
        onPosition={applyPosition}
      />
      <Row gap="md" style={styles.coordinates}>
        {(['lat', 'lng'] as const).map((axis) => (
          <Column key={axis} isFlexible>
            <TextField
              name={axis}
              label={t(`attendance.rules.${axis}`)}
              keyboardType={keyboardType}
              autoCorrect={false}
            />
          </Column>
        ))}
      </Row>
      <TextField
        name="radiusM"
        label={t('attendance.rules.radius')}
        hint={t('attendance.rules.radiusHint', RADIUS_RANGE_M)}
        inputMode="numeric"
      />
      {![lat, lng, radiusM].some(Number.isNaN) && (
        <RowGroup>
          <WorkplaceMap center={{ lat, lng }} radiusM={radiusM} position={null} />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ coordinates: { alignItems: 'flex-start' } });
