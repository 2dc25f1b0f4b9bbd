import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';

/** Closes a record's screen once the record goes, whether by a deletion, here or further up, or by an Undo. */
export function useLeaveWhenGone(record: object | undefined) {
  const navigation = useNavigation();
  const [wasThere] = useState(record !== undefined);
  const gone = wasThere && record === undefined;
  useLayoutEffect(() => {
    if (!gone) return;
    if (!navigation.isFocused()) return navigation.addListener('focus', () => navigation.goBack());
    navigation.goBack();
  }, [gone, navigation]);
}
