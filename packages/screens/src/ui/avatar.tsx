/** A circle with the initial of a name, or with an icon. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconSource } from './icon';
import { createStyles, getWashColor, useTheme, type Tone } from './theme';

export const AVATAR_SIZES = { small: 32, medium: 40, large: 48, huge: 80 };
const TEXT_VARIANTS = {
  small: 'label',
  medium: 'bodyStrong',
  large: 'heading',
  huge: 'display',
} as const;
const NAME_TONES: Tone[] = ['primary', 'success', 'warning', 'violet', 'blue'];
/** An abbreviated title such as "Dr." or "د.", and the Arabic definite article. */
const NAME_PREFIX = /^(\p{L}{1,4}\.\s*)*(ال(?=\p{L}))?/u;

type AvatarSize = keyof typeof AVATAR_SIZES;

/** Gives an id a stable colour. */
export function getIdentityTone(id: string): Tone {
  return NAME_TONES[parseInt(id.slice(-4), 16) % NAME_TONES.length] ?? 'primary';
}

function getInitial(name: string): string {
  const letter = /[\p{L}\p{N}]/u.exec(name.replace(NAME_PREFIX, ''))?.[0];
  return (letter ?? Array.from(name)[0] ?? '').toUpperCase();
}

function Circle({
  size,
  tone,
  children,
}: {
  size: AvatarSize;
  tone: Tone;
  children: ReactNode;
}): ReactNode {
  const backgroundColor = getWashColor(useTheme().colors[tone]);
  const diameter = AVATAR_SIZES[size];
  return (
    <View
      aria-hidden
      style={[useStyles().circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      {children}
    </View>
  );
}

interface AvatarProps {
  id: string;
  name: string;
  size?: AvatarSize;
}

export function Avatar({ id, name, size = 'medium' }: AvatarProps): ReactNode {
  const tone = getIdentityTone(id);
  return (
    <Circle size={size} tone={tone}>
      <AppText variant={TEXT_VARIANTS[size]} color={tone} align="center" allowFontScaling={false}>
        {getInitial(name)}
      </AppText>
    </Circle>
  );
}

interface IconAvatarProps {
  icon: IconSource;
  tone?: Tone;
  size?: AvatarSize;
}

export function IconAvatar({
  icon,
  tone = 'primary',
  size = 'medium',
}: IconAvatarProps): ReactNode {
  return (
    <Circle size={size} tone={tone}>
      <Icon source={icon} color={tone} size={size === 'huge' ? 'huge' : 'medium'} />
    </Circle>
  );
}

const useStyles = createStyles(({ radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
}));
