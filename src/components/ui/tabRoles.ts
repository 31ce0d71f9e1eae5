import { Platform, type Role, type ViewProps } from 'react-native';

// iOS has no trait for role="tab" or "tablist". VoiceOver announces a button as a tab, with its
// position, when its native parent has the "tabbar" role, which Android rejects.

export const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export const TAB_ROLE = Platform.select<Role>({ ios: 'button', default: 'tab' });
