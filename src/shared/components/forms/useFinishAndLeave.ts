import { useNavigation } from '@react-navigation/native';
import type { Form } from './useForm';

/** Makes an editor's one change and goes back, with no question about the draft. */
export function useFinishAndLeave(form: Pick<Form<unknown>, 'finish'>) {
  const navigation = useNavigation();
  return (change: () => void) =>
    form.finish(() => {
      change();
      navigation.goBack();
    });
}
