import { z } from 'zod';

// Zod tries eval as the first schema is made, which the server's content security policy reports.
z.config({ jitless: true });
