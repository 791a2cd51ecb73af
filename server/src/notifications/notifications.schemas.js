import { z } from 'zod';

import { DELIVERY_CHANNELS, DELIVERY_STATUSES, NOTIFICATION_KINDS } from '../common/enums.js';
import { createPageSchema, instantSchema } from '../common/schemas.js';

const deliverySchema = z
  .object({
    channel: z.enum(DELIVERY_CHANNELS),
    status: z.enum(DELIVERY_STATUSES),
    sentAt: instantSchema,
  })
  .meta({ id: 'Delivery' });

const notificationSchema = z
  .object({
    id: z.string(),
    kind: z.enum(NOTIFICATION_KINDS),
    jobId: z.string().nullable(),
    title: z.string(),
    body: z.string(),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
    deliveries: z.array(deliverySchema),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });

export const unsubscribeQuerySchema = z.object({ token: z.string().max(200) });
