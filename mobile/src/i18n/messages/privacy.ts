import { PRIVACY_MESSAGES } from '@/api/generated/constants';

import { defineMessages } from '../defineMessages';

/** The text is in backend/app/locales/legal/privacy.toml, which the public page shows too. */
export const privacy = defineMessages(PRIVACY_MESSAGES);
