import { NavigationContext } from '@react-navigation/native';
import { type RefObject, use, useEffect, useState } from 'react';
import { Dimensions, type View } from 'react-native';

const LOOK_EVERY = 500;

/** Whether a view is in the window, on the screen in front. It works in any list, and outside a navigator. */
export function useOnScreen(view: RefObject<View | null>, enabled: boolean): boolean {
  const navigation = use(NavigationContext);
  const [onScreen, setOnScreen] = useState(true);

  useEffect(() => {
    if (!enabled) return;
    const timer = setInterval(() => {
      if (navigation?.isFocused() === false) return setOnScreen(false);
      view.current?.measureInWindow((x, y, width, height) => {
        const window = Dimensions.get('window');
        setOnScreen(x + width > 0 && y + height > 0 && x < window.width && y < window.height);
      });
    }, LOOK_EVERY);
    return () => clearInterval(timer);
  }, [view, enabled, navigation]);

  return onScreen;
}
