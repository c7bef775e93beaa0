import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import useIsTabScreen from '../../hooks/useIsTabScreen';
import FocusedStatusBar from './FocusedStatusBar';
import Header from './Header';

/** A screen under the app's header. Outside the tabs the header has a back button. */
export default function Screen({ title, headerDetail, headerAction, children }) {
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <View style={styles.screen}>
      <FocusedStatusBar contentStyle="light" />
      <Header
        title={title}
        detail={headerDetail}
        action={headerAction}
        onBack={isTabScreen ? undefined : () => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
