import { createContext, type ForwardRefRenderFunction, useContext } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In a browser, `Text` and `TextInput` are `forwardRef` components. */
interface TextComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

const InheritedScaling = createContext<ScalingProps>({});

function scaleComponent(component: TextComponent, fontScale: number) {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const inherited = useContext(InheritedScaling);
    const allowFontScaling = props.allowFontScaling ?? inherited.allowFontScaling ?? true;
    const maxFontSizeMultiplier = props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;

    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const style = [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ];
    return (
      <InheritedScaling value={{ allowFontScaling, maxFontSizeMultiplier }}>
        {render({ ...props, style }, ref)}
      </InheritedScaling>
    );
  };
}

/**
 * Applies a system font scale as a phone does, which react-native-web omits: font sizes and line
 * heights grow up to each text's `maxFontSizeMultiplier`, and `Dimensions` reports `fontScale`.
 */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    scaleComponent(component as unknown as TextComponent, fontScale);
  }
}
