export interface LinkingService {
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
