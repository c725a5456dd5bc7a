import { TERMS_MESSAGES } from '@/api/generated/constants';

import { defineMessages } from '../defineMessages';

/** The text is in backend/app/locales/legal/terms.toml, which the public page shows too. */
export const terms = defineMessages(TERMS_MESSAGES);
