import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/theme';

type CenteredScreenProps = { children: ReactNode };

/** A full-screen message that needs no navigator above it. */
export const CenteredScreen = ({
  children,
}: CenteredScreenProps): ReactNode => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
