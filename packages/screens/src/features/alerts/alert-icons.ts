import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Target from 'lucide-react-native/icons/target';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { AlertPreset } from '@halaqa/contract';
import type { IconSource } from '../../ui';

export const ALERT_ICONS: Record<AlertPreset, IconSource> = {
  quiet_please: VolumeOff,
  stay_on_topic: Target,
  deadline_reminder: AlarmClock,
  session_starting: CirclePlay,
  session_ended: CircleStop,
};
