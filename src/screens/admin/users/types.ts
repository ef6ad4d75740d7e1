import type { Schemas } from '../../../services/api/apiTypes';

export interface UserDialogProps {
  user: Schemas['ManagedUser'];
  /** The users who could take over this user's work. */
  candidates: Schemas['ManagedUser'][];
  onClose: () => void;
}
