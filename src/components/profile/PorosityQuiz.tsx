import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { porosityValues, type Porosity } from '@/api/schema';
import { PorosityArt } from '@/components/profile/TraitArt';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { porosityQuizCopy as copy } from '@/copy/porosityQuiz';
import { describePorosity, porosityLabels } from '@/copy/profile';
import { porosityHints } from '@/copy/profileSetup';
import { estimatePorosity } from '@/domain/profile/porosityQuiz';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

export function PorosityQuiz({ onAccept }: { onAccept: (porosity: Porosity) => void }) {
  const [answers, setAnswers] = useState<Porosity[]>([]);
  const question = copy.questions[answers.length];
  const result = estimatePorosity(answers);
  useAnnouncement(question?.title ?? describePorosity(result));

  if (!question) {
    return (
      <FadeIn style={styles.page}>
        <QuizResult porosity={result} />
        <Button label={copy.accept} onPress={() => onAccept(result)} />
        <Button label={copy.restart} variant="link" onPress={() => setAnswers([])} />
      </FadeIn>
    );
  }

  const previousAction = { label: copy.previous, onPress: () => setAnswers(answers.slice(0, -1)) };
  return (
    <FadeIn key={question.title} style={styles.page}>
      <SectionHeader
        variant="overline"
        title={copy.formatQuestionNumber(answers.length + 1)}
        action={answers.length > 0 ? previousAction : undefined}
      />
      <Title variant="section">{question.title}</Title>
      {porosityValues.map((porosity) => (
        <OptionCard
          key={porosity}
          title={question.answers[porosity]}
          selected={false}
          onPress={() => setAnswers([...answers, porosity])}
        />
      ))}
    </FadeIn>
  );
}

function QuizResult({ porosity }: { porosity: Porosity }) {
  return (
    <View style={styles.result}>
      <PorosityArt porosity={porosity} size={96} />
      <Text variant="overline" color="secondary" align="center">
        {copy.resultOverline}
      </Text>
      <Title align="center" emphasis={porosityLabels[porosity]}>
        {describePorosity(porosity)}
      </Title>
      <Text variant="small" color="secondary" align="center">
        {porosityHints[porosity]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md },
  result: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.recessed,
  },
});
