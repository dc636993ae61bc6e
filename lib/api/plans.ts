import { apiClient } from './client';
import type { ActionPayload, Schemas } from './types';

export type Plan = Schemas['PlanSuggestion'];
export type PlanTime = Schemas['PlanTime'];
export type CalendarCheck = Schemas['CalendarCheck'];
export type RsvpResponse = ActionPayload<'rsvp'>['response'];

export async function fetchPlans(): Promise<Plan[]> {
  return (await apiClient.get<Schemas['PlanList']>('/plans')).data.plans;
}

export async function fetchCalendarCheck(planId: string): Promise<CalendarCheck> {
  return (await apiClient.get<CalendarCheck>(`/plans/${encodeURIComponent(planId)}/calendar`)).data;
}
