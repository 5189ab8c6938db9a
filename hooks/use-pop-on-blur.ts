import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes the caller's route from the stack whenever another route is above it. */
export function usePopOnBlur(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) return;
    // With a `target`, the router pops the dispatching route instead of the top one.
    navigation.dispatch((state) => ({ ...StackActions.pop(), target: state.key }));
  }, [navigation, isFocused]);
}
