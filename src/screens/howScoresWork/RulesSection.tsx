import { StyleSheet, View } from 'react-native';

import type { ScoringRule } from '@/api/schema';
import { PointsBadge } from '@/components/analysis/PointsBadge';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { howScoresWorkCopy } from '@/copy/howScoresWork';
import { ruleCopy } from '@/copy/scoringRules';
import { isRuleApplicable, type ScoringModel } from '@/domain/score/scoringModel';
import { spacing } from '@/theme/layout';

const copy = howScoresWorkCopy.points;

export function RulesSection({ model: { rules, profile } }: { model: ScoringModel }) {
  const applicableRules = rules.rules.filter((rule) => profile && isRuleApplicable(rule, profile));
  const otherRules = rules.rules.filter((rule) => !applicableRules.includes(rule));

  return (
    <>
      <SectionHeader title={copy.title} />
      {profile && applicableRules.length === 0 && <Notice message={copy.noApplicableRules} />}
      {applicableRules.length > 0 && (
        <RuleGroup title={copy.applicableRules} rules={applicableRules} isApplicable />
      )}
      <RuleGroup title={profile ? copy.otherRules : copy.allRules} rules={otherRules} />
    </>
  );
}

interface RuleGroupProps {
  title: string;
  rules: ScoringRule[];
  isApplicable?: boolean;
}

function RuleGroup({ title, rules, isApplicable = false }: RuleGroupProps) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionHeader variant="overline" title={title} detail={copy.detail} />
      <ListCard>
        {rules.map((rule) => (
          <View key={rule.id} accessible style={styles.rule}>
            <PointsBadge points={rule.points} />
            <View style={styles.ruleText}>
              <Text variant="overline" color={isApplicable ? 'link' : 'secondary'}>
                {copy.formatCondition(rule)}
              </Text>
              <Text variant="heading">{copy.formatRuleTitle(rule)}</Text>
              <Text variant="caption" color="secondary">
                {ruleCopy[rule.id].rationale}
              </Text>
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
  rule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  ruleText: { flex: 1, gap: spacing.xxs },
});
