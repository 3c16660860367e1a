import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsWideLayout } from '../../ui/text-scale';

export function useEditorNavigation() {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();

  function returnToEditor(question?: string) {
    navigation.dispatch(StackActions.popTo('FormEditor', { question }));
  }

  /** Opens a question beside the list where there is room, and on its own screen elsewhere. */
  function openQuestion(key: string) {
    if (isWide) returnToEditor(key);
    else navigation.navigate('FormQuestion', { question: key });
  }

  return { returnToEditor, openQuestion };
}
