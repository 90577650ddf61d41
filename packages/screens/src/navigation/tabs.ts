/** The three tabs, as the bottom bar and the navigation rail show them. */
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';

export const TABS = [
  { name: 'Rooms', titleKey: 'rooms.title', icon: MessagesSquare },
  { name: 'Due', titleKey: 'due.title', icon: CalendarCheck },
  { name: 'Profile', titleKey: 'profile.title', icon: UserRound },
] as const;
