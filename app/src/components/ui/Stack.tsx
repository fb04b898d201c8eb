import { Children } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '../../utils/theme';
import { isLargeText } from './isLargeText';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: boolean;
}

export function Stack({ gap = 'sm', align, justify, flex, style, ...rest }: Props) {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        flex && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

interface RowProps extends Props {
  wrap?: boolean;
  /** Under large text, each child gets a line of its own. */
  stacks?: boolean;
}

export function Row({ gap = 'xs', align = 'center', wrap, stacks, style, ...rest }: RowProps) {
  if (stacks && isLargeText()) {
    return (
      <Stack {...rest} gap="xs" style={style}>
        {Children.map(rest.children, (child) => child && <Row>{child}</Row>)}
      </Stack>
    );
  }
  const wraps = wrap ?? (rest.justify === 'space-between' && isLargeText());
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wraps && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
