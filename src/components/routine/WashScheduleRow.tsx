import { useNavigation } from '@react-navigation/native';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';

import { ListRow } from '@/components/ui/ListRow';
import { describeWashSchedule, scheduleCopy } from '@/copy/routineSchedule';
import { getLatestWashSchedule } from '@/domain/routines/washDays';
import { useTimeline } from '@/store/routines';

export function WashScheduleRow() {
  const { navigate } = useNavigation();
  const schedule = getLatestWashSchedule(useTimeline());
  return (
    <ListRow
      icon={DropIcon}
      title={scheduleCopy.washDays}
      subtitle={describeWashSchedule(schedule)}
      onPress={() => navigate('WashSchedule')}
    />
  );
}
