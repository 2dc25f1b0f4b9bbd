import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useLessMotion } from '../../hooks/useLessMotion';

/** A form's count of saves that were turned down. */
export const Rejections = createContext(0);

const WrongFields = createContext<Set<View> | undefined>(undefined);

/** A ref for a field's view, by which the page finds the field while it is wrong. */
export function useErrorSpot(wrong: boolean) {
  const spot = useRef<View>(null);
  const wrongFields = useContext(WrongFields);
  useEffect(() => {
    const view = spot.current;
    if (!wrong || !view) return;
    wrongFields?.add(view);
    return () => void wrongFields?.delete(view);
  }, [wrong, wrongFields]);
  return spot;
}

const topOf = (view: View, within: View) =>
  new Promise<number>((resolve) => view.measureLayout(within, (_left, top) => resolve(top)));

interface Props {
  className: string;
  scrollTo: (top: number, animated: boolean) => void;
  children: ReactNode;
}

/** The content of a scrolling page. After a rejected save, it scrolls to the first field that is wrong. */
export function ErrorFinder({ className, scrollTo, children }: Props) {
  const content = useRef<View>(null);
  const [wrongFields] = useState(() => new Set<View>());
  const rejections = useContext(Rejections);

  const showFirst = useEffectEvent(async () => {
    const within = content.current;
    if (!within || wrongFields.size === 0) return;
    const tops = await Promise.all([...wrongFields].map((view) => topOf(view, within)));
    scrollTo(Math.min(...tops), !useLessMotion.getState());
  });
  useEffect(() => {
    if (rejections > 0) void showFirst();
  }, [rejections]);

  return (
    <View ref={content} collapsable={false} className={className}>
      <WrongFields value={wrongFields}>{children}</WrongFields>
    </View>
  );
}
