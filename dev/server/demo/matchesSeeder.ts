import {
  addLocalDays,
  type Application,
  type ApplicationUpdate,
  convertToInstant,
  DAY_MS,
  getApproverId,
  getLocalDate,
  HOUR_MS,
  type Match,
  type MatchDetail,
  type MatchUpdate,
  MINUTE_MS,
  type NewMatch,
} from '@nearpost/domain';

import { createApplication, getMatchDetail, updateApplication } from '../../../server/src/applications';
import type { ServiceContext } from '../../../server/src/context';
import { createMatch, updateMatch } from '../../../server/src/hosting';
import type { DemoNickname, DemoPlayers } from './players';
import type { DemoStadiumName, DemoStadiums } from './stadiums';
import type { DemoTeamName, DemoTeams } from './teams';

const TIME_ZONE = 'Europe/London';

export type DemoCity = { players: DemoPlayers; teams: DemoTeams; stadiums: DemoStadiums };

type Options = Partial<NewMatch> & { stadium: DemoStadiumName; startAt: string };
export type GeneralMatchOptions = Options & { host: DemoNickname; approved?: DemoNickname[] };
export type TeamMatchOptions = Options & { home: DemoTeamName; away?: DemoTeamName };

/** Acts as the demo players, on a clock that runs behind the real one so that matches can be in the past. */
export class MatchSeeder {
  readonly seedTimeMs: number;
  private readonly context: ServiceContext;
  private timeMs = 0;

  constructor(
    context: ServiceContext,
    private readonly city: DemoCity,
  ) {
    this.seedTimeMs = context.clock.now().getTime();
    this.context = { ...context, clock: { now: () => new Date(this.timeMs) } };
  }

  /** Returns the instant of `time` in London, `dayOffset` days from today. */
  getInstant(dayOffset: number, time: string): string {
    const today = getLocalDate(new Date(this.seedTimeMs), TIME_ZONE);
    return convertToInstant({ date: addLocalDays(today, dayOffset), time }, TIME_ZONE);
  }

  setTimeAfter(match: Match): void {
    this.timeMs = Date.parse(match.endAt) + MINUTE_MS;
  }

  setMinutesAgo(minuteCount: number): void {
    this.timeMs = this.seedTimeMs - minuteCount * MINUTE_MS;
  }

  private postMatch(hostId: string, { stadium, ...options }: Options): Promise<MatchDetail> {
    this.timeMs = Math.min(Date.parse(options.startAt) - 6 * HOUR_MS, this.seedTimeMs - DAY_MS);
    const stadiumId = this.city.stadiums[stadium].id;
    const defaults = { type: 'general', sport: 'soccer', durationMin: 90, capacity: 0 } as const;
    return createMatch(this.context, hostId, { ...defaults, stadiumId, ...options });
  }

  /** Approves the players in one statement: two service calls for each of several hundred would take seconds. */
  async postGeneralMatch({ host, approved = [], ...options }: GeneralMatchOptions): Promise<MatchDetail> {
    const match = await this.postMatch(this.city.players[host].id, options);
    await this.context.pool.query(
      `WITH filled_slots AS (
         UPDATE slots SET filled_by = user_id
         FROM unnest($1::uuid[], $2::uuid[]) AS assignments (slot_id, user_id) WHERE id = slot_id
         RETURNING slots.*)
       INSERT INTO applications (match_id, match_start_at, user_id, kind, slot_id, side, position, status, created_at)
       SELECT match_id, $3, filled_by, 'general', id, side, position, 'approved', $4 FROM filled_slots`,
      [
        match.slots.slice(match.capacity - approved.length).map((slot) => slot.id),
        approved.map((nickname) => this.city.players[nickname].id),
        match.startAt,
        this.context.clock.now(),
      ],
    );
    return match;
  }

  async postTeamMatch({ home, away, ...options }: TeamMatchOptions): Promise<MatchDetail> {
    const { id: homeTeamId, leaderId, sport } = this.city.teams[home];
    const match = await this.postMatch(leaderId, { type: 'team', sport, homeTeamId, ...options });
    if (!away) return match;

    const awayLeaderId = this.city.teams[away].leaderId;
    const application = await createApplication(this.context, awayLeaderId, {
      matchId: match.id,
      kind: 'team',
    });
    await this.setStatus(match, application, 'approved');
    return getMatchDetail(this.context.pool, leaderId, match.id, this.context.clock.now());
  }

  applyToMatch(match: Match, nickname: DemoNickname, slotIndex?: number): Promise<Application> {
    return createApplication(this.context, this.city.players[nickname].id, {
      matchId: match.id,
      kind: match.type === 'team' ? 'mercenary' : 'general',
      slotId: slotIndex === undefined ? null : match.slots[slotIndex]?.id,
    });
  }

  applyAsTeam(match: Match, teamName: DemoTeamName): Promise<Application> {
    return createApplication(this.context, this.city.teams[teamName].leaderId, {
      matchId: match.id,
      kind: 'team',
    });
  }

  async addParticipant(match: Match, nickname: DemoNickname, slotIndex?: number): Promise<Application> {
    return this.setStatus(match, await this.applyToMatch(match, nickname, slotIndex), 'approved');
  }

  setStatus(
    match: Match,
    application: Application,
    status: ApplicationUpdate['status'],
  ): Promise<Application> {
    const actorId = status === 'withdrawn' ? application.userId : getApproverId(match, application);
    return updateApplication(this.context, actorId, application.id, { status });
  }

  updateMatch(match: Match, update: MatchUpdate): Promise<MatchDetail> {
    return updateMatch(this.context, match.hostUserId, match.id, update);
  }
}
