import { showToast } from '../../components/ui/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../useAction';

export function useCopyText() {
  const { sharing } = useServices();
  return useAction(async (text: string, confirmation: string) => {
    await sharing.copyText(text);
    showToast(confirmation);
  }).run;
}
