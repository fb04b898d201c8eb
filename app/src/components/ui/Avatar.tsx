import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';

function initialsOf(name: string) {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name?: string | null; size?: number }) {
  const initials = initialsOf(name ?? '');
  return (
    <Gradient
      aria-hidden
      name="hero"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {initials ? (
        <Text
          variant="bodyStrong"
          tone="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.46} tone="onFill" />
      )}
    </Gradient>
  );
}
