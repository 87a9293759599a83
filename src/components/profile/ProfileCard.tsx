import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  densityValues,
  porosityValues,
  scalpValues,
  thicknessValues,
  type HairProfile,
} from '@/api/schema';
import { TraitMeter } from '@/components/profile/TraitMeter';
import { PatternCard } from '@/components/ui/PatternCard';
import {
  densityLabels,
  porosityLabels,
  profileFieldLabels as titles,
  scalpLabels,
  thicknessLabels,
} from '@/copy/profile';
import { profileSummaryCopy as copy } from '@/copy/profileSummary';
import { getCurlFamily } from '@/domain/profile/analysis';
import { spacing } from '@/theme/layout';

export function ProfileCard({ profile, children }: { profile: HairProfile; children?: ReactNode }) {
  const { curlPattern, porosity, density, thickness, scalp } = profile;
  return (
    <PatternCard
      pattern={curlPattern}
      overline={copy.overline}
      title={copy.describePattern(profile)}
      emphasis={copy.curlFamilyNouns[getCurlFamily(curlPattern)]}
      message={copy.porosityAdvice[porosity]}
    >
      <View style={styles.meters}>
        <TraitMeter
          title={titles.porosity}
          values={porosityValues}
          labels={porosityLabels}
          value={porosity}
        />
        <TraitMeter
          title={titles.density}
          values={densityValues}
          labels={densityLabels}
          value={density}
        />
        <TraitMeter
          title={titles.thickness}
          values={thicknessValues}
          labels={thicknessLabels}
          value={thickness}
        />
        <TraitMeter title={titles.scalp} values={scalpValues} labels={scalpLabels} value={scalp} />
      </View>
      {children}
    </PatternCard>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
