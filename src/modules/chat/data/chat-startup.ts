export function useChatStartup(): void {}
