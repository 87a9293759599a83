import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppContext, useStores } from '@/AppProvider';
import { TimePickerRow } from '@/components/dates/TimePickerRow';
import { WeekdayPicker } from '@/components/routine/WeekdayPicker';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { remindersCopy as copy } from '@/copy/reminders';
import type { RootScreenProps } from '@/navigation/routes';
import { isAnyReminderEnabled, type ReminderSettings } from '@/store/reminderPlan';
import { useReminderSettings } from '@/store/reminders';
import { spacing } from '@/theme/layout';

import { ReminderPreview } from './ReminderPreview';

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>) {
  const { openSystemSettings } = useAppContext().services;
  const { reminders } = useStores();
  const settings = useReminderSettings();
  const isPermitted = useStore(reminders.permission) === 'granted';
  const showError = useErrorToast();
  const [wasRequestDenied, setWasRequestDenied] = useState(false);
  const isBlocked = !isPermitted && (wasRequestDenied || isAnyReminderEnabled(settings));

  const updateSettings = (changes: Partial<ReminderSettings>) =>
    reminders.updateSettings(changes).catch(showError);

  async function setEnabled(field: 'isRoutineEnabled' | 'isProgressEnabled', isEnabled: boolean) {
    if (isEnabled && !(await reminders.requestPermission())) setWasRequestDenied(true);
    else await reminders.updateSettings({ [field]: isEnabled });
  }

  return (
    <Screen
      onBack={navigation.goBack}
      headerLabel={copy.title}
      title={copy.heading}
      emphasis={copy.emphasis}
      subtitle={copy.subtitle}
    >
      {isBlocked && (
        <Notice
          variant="warning"
          title={copy.denied.title}
          message={copy.denied.message}
          action={{
            label: copy.denied.openSettings,
            onPress: () => openSystemSettings().catch(showError),
          }}
        />
      )}
      <ListCard>
        <SwitchRow
          icon={ListChecksIcon}
          title={copy.routine.title}
          subtitle={copy.routine.subtitle}
          value={settings.isRoutineEnabled}
          onChange={(isEnabled) => setEnabled('isRoutineEnabled', isEnabled).catch(showError)}
        />
        {settings.isRoutineEnabled && (
          <TimePickerRow
            label={copy.routine.time}
            value={settings.routineTime}
            onChange={(routineTime) => updateSettings({ routineTime })}
          />
        )}
      </ListCard>
      <ListCard>
        <SwitchRow
          icon={ChartLineUpIcon}
          title={copy.progress.title}
          subtitle={copy.progress.subtitle}
          value={settings.isProgressEnabled}
          onChange={(isEnabled) => setEnabled('isProgressEnabled', isEnabled).catch(showError)}
        />
        {settings.isProgressEnabled && (
          <View style={styles.progressFields}>
            <WeekdayPicker
              aria-label={copy.progress.weekday}
              role="radio"
              inset={spacing.gutter + spacing.lg}
              selectedWeekdays={[settings.progressWeekday]}
              onPress={(progressWeekday) => updateSettings({ progressWeekday })}
            />
            <TimePickerRow
              label={copy.progress.time}
              value={settings.progressTime}
              onChange={(progressTime) => updateSettings({ progressTime })}
            />
          </View>
        )}
      </ListCard>
      {!isBlocked && <ReminderPreview settings={settings} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressFields: { paddingTop: spacing.md },
});
