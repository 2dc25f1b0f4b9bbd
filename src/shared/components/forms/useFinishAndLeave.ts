import { useNavigation } from '@react-navigation/native';
import { reportRefusal } from '../feedback/reportRefusal';
import type { Form } from './useForm';

/** Makes an editor's one change and goes back, with no question about the draft. A refusal keeps the draft. */
export function useFinishAndLeave(form: Pick<Form<unknown>, 'finish'>) {
  const navigation = useNavigation();
  return (change: () => void) => {
    try {
      form.finish(() => {
        change();
        navigation.goBack();
      });
    } catch (error) {
      reportRefusal(error);
    }
  };
}
