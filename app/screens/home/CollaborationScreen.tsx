import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useContributions } from '@/app/components/Contributions';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { TabScreen } from './components/TabScreen';

export function CollaborationScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const sections = useContributions((feature) => feature.collaborationSections);
  const [selectedSection, setSelectedSection] = useState(sections[0]);

  const sectionBar = (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {sections.map((section) => {
        const isSelected = section === selectedSection;
        return (
          <Touchable
            key={section.labelKey}
            role="tab"
            aria-selected={isSelected}
            onPress={() => setSelectedSection(section)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Typography
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'headerPillText' : 'onPrimary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {t(section.labelKey)}
              </Typography>
            </View>
            <View style={styles.indicator}>
              {section.Indicator && !isSelected && <section.Indicator />}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );

  return (
    <TabScreen headerContent={sectionBar}>
      {selectedSection && <selectedSection.Component />}
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { marginHorizontal: -SPACING.md, marginBottom: -2 },
  barContent: { paddingHorizontal: SPACING.lg },
  target: { paddingVertical: 5 },
  pill: { paddingHorizontal: 9, paddingVertical: 7, borderRadius: RADII.pill },
  selectedPill: { paddingHorizontal: SPACING.md, backgroundColor: colors.headerPill },
  indicator: { position: 'absolute', top: 9, end: 0 },
}));
