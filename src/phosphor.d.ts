import 'react-native-svg';

// phosphor-react-native's icon sources pass `className`, which react-native-svg does not declare.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
