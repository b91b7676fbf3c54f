import { endpoints } from '@platazo/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { registerEndpoint } from '../http/endpoint';
import { changeTargetVisibility, dismissReport } from '../services/moderation/decisions';
import { mergeDish, mergePlace } from '../services/moderation/merging';
import { listReportGroups } from '../services/moderation/queue';
import { renameDish, renamePlace } from '../services/moderation/renaming';
import { createReport } from '../services/moderation/reporting';

export function registerModerationRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.createReport, ({ viewer, body }) => createReport(context, viewer.id, body));

  registerEndpoint(app, endpoints.listReports, ({ query }) => listReportGroups(context, query));

  registerEndpoint(app, endpoints.countOpenReports, () =>
    context.db
      .selectFrom('reports')
      .select(sql<number>`count(distinct (target_type, target_id))::int`.as('openCount'))
      .where('status', '=', 'open')
      .executeTakeFirstOrThrow(),
  );

  registerEndpoint(app, endpoints.hideReportTarget, ({ viewer, params }) =>
    changeTargetVisibility(context, viewer.id, params.id, 'hide'),
  );

  registerEndpoint(app, endpoints.dismissReport, ({ viewer, params }) =>
    dismissReport(context, viewer.id, params.id),
  );

  registerEndpoint(app, endpoints.restoreReportTarget, ({ viewer, params }) =>
    changeTargetVisibility(context, viewer.id, params.id, 'restore'),
  );

  registerEndpoint(app, endpoints.renameDish, ({ viewer, params, body }) =>
    renameDish(context, viewer.id, params.id, body.name),
  );

  registerEndpoint(app, endpoints.mergeDish, ({ viewer, params, body }) =>
    mergeDish(context, viewer.id, params.id, body.intoId),
  );

  registerEndpoint(app, endpoints.renamePlace, ({ viewer, params, body }) =>
    renamePlace(context, viewer.id, params.id, body.name),
  );

  registerEndpoint(app, endpoints.mergePlace, ({ viewer, params, body }) =>
    mergePlace(context, viewer.id, params.id, body.intoId),
  );
}
