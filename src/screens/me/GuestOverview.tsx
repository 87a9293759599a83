import { useNavigation } from '@react-navigation/native';

import { SIGN_IN_REASON_ICONS } from '@/components/account/signInReasonIcons';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { PatternCard } from '@/components/ui/PatternCard';
import { Screen } from '@/components/ui/Screen';
import { guestCopy } from '@/copy/guest';
import { meCopy } from '@/copy/me';

import { AboutSection } from './LinkSections';

const FEATURED_REASONS = ['scan', 'favorite', 'routine', 'progress'] as const;

const copy = meCopy.guest;

export function GuestOverview() {
  const { navigate } = useNavigation();
  return (
    <Screen overline={meCopy.overline} title={copy.title}>
      <PatternCard
        pattern="3B"
        title={copy.cardTitle}
        emphasis={copy.cardEmphasis}
        message={copy.cardMessage}
      />
      <ButtonRow>
        <Button label={guestCopy.createAccount} onPress={() => navigate('SignUp')} />
        <Button label={guestCopy.signIn} variant="secondary" onPress={() => navigate('SignIn')} />
      </ButtonRow>
      <ListSection title={copy.benefitsTitle}>
        {FEATURED_REASONS.map((reason) => (
          <ListRow
            key={reason}
            icon={SIGN_IN_REASON_ICONS[reason]}
            title={guestCopy.reasons[reason].title}
            subtitle={guestCopy.reasons[reason].message}
          />
        ))}
      </ListSection>
      <AboutSection />
    </Screen>
  );
}
