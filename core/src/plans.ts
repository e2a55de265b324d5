import {z} from 'zod';

export const tierSchema = z.enum(['free', 'pro']);
export type Tier = z.infer<typeof tierSchema>;

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export const planIdSchema = z.enum(PLAN_IDS);
export type PlanId = z.infer<typeof planIdSchema>;

export const proSourceSchema = z.enum([...PLAN_IDS, 'none']);
export type ProSource = z.infer<typeof proSourceSchema>;

export const ACTIVE_LIMIT: Record<Tier, number> = {free: 5, pro: 300};
