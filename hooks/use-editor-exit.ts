import { showToast } from './feedback/toast';
import { useLeave } from './use-leave';
import { useLeaveGuard } from './use-leave-guard';

/** Guards an editor's unsaved changes. Returns a function that says they are saved, and leaves. */
export function useEditorExit(unsaved: boolean): (title: string) => void {
  const release = useLeaveGuard(unsaved);
  const leave = useLeave();
  return (title) => {
    showToast({ tone: 'success', title });
    release();
    leave();
  };
}
