import type { AlertType, FastType, LocalDate } from './model';

// Stored forms of computed data. Instants are ISO 8601 strings in UTC.

export interface DaySchedule {
    placeId: string;
    date: LocalDate;
    sunrise: string | null;
    solarNoon: string;
    sunset: string | null;
    brahmaStart: string | null;
    brahmaEnd: string | null;
    tithi: number | null;
    gaurabdaYear: number | null;
    gaurabdaMonth: string | null;
    computedAt: string;
}

export interface Event {
    id: string;
    date: LocalDate;
    placeId: string;
    festivalId: string;
    fastType: FastType;
    paranaStart: string | null;
    paranaEnd: string | null;
}

export interface ScheduledAlert {
    id: string;
    fireAt: string;
    type: AlertType;
    date: LocalDate;
    systemId: string;
}
