import { z } from "zod";

// The web build's content security policy forbids eval. A schema reads this setting when it is created.
z.config({ jitless: true });
