/** What any part of the chat can ask the screen to do. The value is stable, so it renders no row. */
import { createContext } from 'react';
import { useRequiredContext } from '../../app/contexts';

export interface ChatCommands {
  openMenu: (messageId: string) => void;
  startReply: (messageId: string) => void;
  jumpTo: (seq: number) => void;
}

export const ChatCommandsContext = createContext<ChatCommands | null>(null);

export function useChatCommands(): ChatCommands {
  return useRequiredContext(ChatCommandsContext, 'ChatCommandsContext');
}
