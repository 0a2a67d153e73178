import { resetSessionStores } from '@/state/session-store';

beforeEach(resetSessionStores);
