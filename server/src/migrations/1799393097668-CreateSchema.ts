import { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799393097668 implements MigrationInterface {
  name = 'CreateSchema1799393097668';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TYPE "public"."anomalies_sourcetype_enum" AS ENUM(
                'temperature',
                'cooling',
                'oil',
                'cleaning',
                'reception',
                'manual'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."anomalies_status_enum" AS ENUM('open', 'closed', 'withdrawn')
        `);
    await queryRunner.query(`
            CREATE TABLE "anomalies" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "sourceType" "public"."anomalies_sourcetype_enum" NOT NULL,
                "sourceId" text NOT NULL,
                "equipmentId" text,
                "title" text NOT NULL,
                "description" text NOT NULL,
                "status" "public"."anomalies_status_enum" NOT NULL,
                "openedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "closedAt" TIMESTAMP WITH TIME ZONE,
                "closedBy" text,
                "userId" text,
                CONSTRAINT "PK_c8e77196768653aea74e3ee118d" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_61c415df8b98b2b1d737b3da53" ON "anomalies" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_8b6bd85367ec4509bcadffa2c0" ON "anomalies" ("establishmentId", "equipmentId")
            WHERE status = 'open'
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."corrective_actions_type_enum" AS ENUM(
                'discarded',
                'returned',
                'adjusted',
                'recleaned',
                'other'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "corrective_actions" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "anomalyId" text NOT NULL,
                "type" "public"."corrective_actions_type_enum" NOT NULL,
                "description" text NOT NULL,
                "photoKey" text,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "userId" text NOT NULL,
                CONSTRAINT "PK_fcc81bc46a729af68d861f3ae32" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3f11d5a61a96c56005d6b0d365" ON "corrective_actions" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_adf017b05f981a2572d8406344" ON "corrective_actions" ("establishmentId", "anomalyId")
        `);
    await queryRunner.query(`
            CREATE TABLE "credentials" (
                "userId" text NOT NULL,
                "passwordHash" text NOT NULL,
                CONSTRAINT "PK_8d3a07b8e994962efe57ebd0f20" PRIMARY KEY ("userId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "refresh_tokens" (
                "tokenHash" text NOT NULL,
                "sessionId" uuid NOT NULL,
                "generation" integer NOT NULL,
                "userId" text NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_c25bc63d248ca90e8dcc1d92d06" PRIMARY KEY ("tokenHash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b25a58a00578bd1b7a01623d2d" ON "refresh_tokens" ("sessionId")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_610102b60fea1455310ccd299d" ON "refresh_tokens" ("userId")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."reset_codes_channel_enum" AS ENUM('direct', 'email')
        `);
    await queryRunner.query(`
            CREATE TABLE "reset_codes" (
                "userId" text NOT NULL,
                "channel" "public"."reset_codes_channel_enum" NOT NULL,
                "codeHash" text NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_532224b595bfcdb0a59c37d6704" PRIMARY KEY ("userId", "channel")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "calendars" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "effectiveFrom" TIMESTAMP WITH TIME ZONE NOT NULL,
                "mealServices" jsonb NOT NULL,
                "rounds" jsonb NOT NULL,
                CONSTRAINT "PK_765e28e67b79f995eafd75af510" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b922a12e7d6c51bffab9b24655" ON "calendars" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "closures" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "equipmentId" text,
                "startDate" date NOT NULL,
                "endDate" date,
                "reason" text,
                "userId" text NOT NULL,
                CONSTRAINT "CHK_b615bb94d5423eb5517d51e43d" CHECK ("endDate" >= "startDate"),
                CONSTRAINT "PK_b2853f61c806b4c19e59fe0a4c5" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3ab294800d549b09b73c4311fa" ON "closures" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "cleaning_checkpoints" (
                "establishmentId" uuid NOT NULL,
                "nextCheckAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "scheduleRevision" bigint NOT NULL,
                CONSTRAINT "PK_d017cc2b2139112c4e4267758e2" PRIMARY KEY ("establishmentId")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."cleaning_records_status_enum" AS ENUM('done', 'not_done', 'missed')
        `);
    await queryRunner.query(`
            CREATE TABLE "cleaning_records" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "taskId" text NOT NULL,
                "dueDate" date NOT NULL,
                "mealServiceId" text,
                "taskName" text NOT NULL,
                "zone" text NOT NULL,
                "dueAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "status" "public"."cleaning_records_status_enum" NOT NULL,
                "doneAt" TIMESTAMP WITH TIME ZONE,
                "reason" text,
                "comment" text,
                "userId" text,
                CONSTRAINT "PK_5e0804b88c6fae6b8b19aefaf63" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_01d8e65562c084f4c50f388247" ON "cleaning_records" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_54ba5709dfd7b2787c6052ac47" ON "cleaning_records" ("establishmentId", "dueDate")
            WHERE status = 'missed'
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."cleaning_tasks_frequency_enum" AS ENUM('daily', 'weekly', 'monthly', 'per_service')
        `);
    await queryRunner.query(`
            CREATE TABLE "cleaning_tasks" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "zone" text NOT NULL,
                "name" text NOT NULL,
                "frequency" "public"."cleaning_tasks_frequency_enum" NOT NULL,
                "dueTime" text NOT NULL,
                "weekdays" jsonb NOT NULL,
                "dayOfMonth" integer,
                "product" text,
                "dose" text,
                "contactTime" text,
                "method" text,
                "active" boolean NOT NULL,
                "scheduleVersions" jsonb NOT NULL,
                CONSTRAINT "PK_ba49cda737a841f7bf3cc7446f1" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_77d6611b010d0b632b0e71ed5f" ON "cleaning_tasks" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."cooling_cycles_status_enum" AS ENUM('running', 'ok', 'failed')
        `);
    await queryRunner.query(`
            CREATE TABLE "cooling_cycles" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "product" text NOT NULL,
                "startTempC" double precision NOT NULL,
                "startAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "endTempC" double precision,
                "endAt" TIMESTAMP WITH TIME ZONE,
                "endedBy" text,
                "endEnteredAt" TIMESTAMP WITH TIME ZONE,
                "status" "public"."cooling_cycles_status_enum" NOT NULL,
                "userId" text NOT NULL,
                CONSTRAINT "CHK_a03a7026fa35f9b5d72ce726b4" CHECK (("endAt" IS NULL) = ("endTempC" IS NULL)),
                CONSTRAINT "CHK_bbe95ccac4fac0cf04579b2272" CHECK ("endAt" >= "startAt"),
                CONSTRAINT "PK_3b35b583bf8821298283ccac70e" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_284e9595a16b421f31d2a4432b" ON "cooling_cycles" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f762dd4d08ff6b5374bdfa0b28" ON "cooling_cycles" ("startAt")
            WHERE status = 'running'
                AND "deletedAt" IS NULL
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."equipment_kind_enum" AS ENUM(
                'fridge',
                'freezer',
                'cooling_cell',
                'hot_holding',
                'fryer'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "equipment" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "name" text NOT NULL,
                "kind" "public"."equipment_kind_enum" NOT NULL,
                "minC" double precision,
                "maxC" double precision,
                "active" boolean NOT NULL,
                "sortOrder" integer NOT NULL,
                "activePeriods" jsonb NOT NULL,
                CONSTRAINT "CHK_3ca9d4206108c678fbd2576a2d" CHECK ("minC" <= "maxC"),
                CONSTRAINT "PK_ff0927ea1a0bd7181e75d05f038" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_739f26986709cdbda6fc19778b" ON "equipment" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "establishments" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "id" uuid NOT NULL,
                "name" text NOT NULL,
                "timezone" text NOT NULL,
                "inviteCode" text NOT NULL,
                "address" text,
                "siret" text,
                "hotServiceMinC" double precision NOT NULL,
                "coldServiceMaxC" double precision NOT NULL,
                "chilledMaxC" double precision NOT NULL,
                "frozenMaxC" double precision NOT NULL,
                "highlyPerishableMaxC" double precision NOT NULL,
                "produceMaxC" double precision NOT NULL,
                "lastRevision" bigint NOT NULL DEFAULT '0',
                CONSTRAINT "UQ_ed5068a157b092d5dbf322de546" UNIQUE ("inviteCode"),
                CONSTRAINT "PK_7fb6da6c365114ccb61b091bbdf" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."label_photos_uploadstate_enum" AS ENUM('pending', 'uploaded', 'failed')
        `);
    await queryRunner.query(`
            CREATE TABLE "label_photos" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "product" text NOT NULL,
                "producedOn" date NOT NULL,
                "useBy" date NOT NULL,
                "lot" text,
                "photoKey" text NOT NULL,
                "uploadState" "public"."label_photos_uploadstate_enum" NOT NULL,
                "userId" text NOT NULL,
                CONSTRAINT "CHK_07884efcaae065792f85a39eca" CHECK ("useBy" >= "producedOn"),
                CONSTRAINT "PK_a583fb3591c1b3967f788e58ab9" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f1cd5f7fb90ec61f01108926e6" ON "label_photos" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7400ae311e665911c633db258d" ON "label_photos" ("establishmentId", "photoKey")
        `);
    await queryRunner.query(`
            CREATE TABLE "photos" (
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "content" bytea NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_cb3bce9b973a8f35bfdfc2ce61e" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "notification_settings" (
                "userId" text NOT NULL,
                "isEmailEnabled" boolean NOT NULL,
                CONSTRAINT "PK_5a8ffc3b89343043c9440d631e2" PRIMARY KEY ("userId")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "pending_emails" (
                "id" BIGSERIAL NOT NULL,
                "establishmentId" uuid NOT NULL,
                "anomalyId" text NOT NULL,
                "userId" text NOT NULL,
                CONSTRAINT "PK_bbbcfc470367bd7366822255e71" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."oil_logs_type_enum" AS ENUM('check', 'change')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."oil_logs_visual_enum" AS ENUM('good', 'fair', 'bad')
        `);
    await queryRunner.query(`
            CREATE TABLE "oil_logs" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "fryerId" text NOT NULL,
                "type" "public"."oil_logs_type_enum" NOT NULL,
                "polarPct" double precision,
                "visual" "public"."oil_logs_visual_enum",
                "tempC" double precision,
                "maxC" double precision,
                "isFiltered" boolean NOT NULL,
                "isToppedUp" boolean NOT NULL,
                "isOilChanged" boolean NOT NULL,
                "volumeLitres" double precision,
                "comment" text,
                "loggedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "userId" text NOT NULL,
                CONSTRAINT "CHK_48f0a46cda195e71bd5aaa2c9e" CHECK (
                    "tempC" BETWEEN -40 AND 300
                ),
                CONSTRAINT "CHK_326b3238f8bc378e9270936fcd" CHECK (
                    "polarPct" BETWEEN 0 AND 40
                ),
                CONSTRAINT "PK_0902013f9a1bffd36e453480890" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6780f0e518d11ff508131056e7" ON "oil_logs" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_de62e23b48d29cfab41467a763" ON "oil_logs" ("establishmentId", "loggedAt")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."receptions_category_enum" AS ENUM(
                'chilled',
                'frozen',
                'highly_perishable',
                'produce',
                'dry'
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."receptions_decision_enum" AS ENUM('accepted', 'reserve', 'refused')
        `);
    await queryRunner.query(`
            CREATE TABLE "receptions" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "supplierId" text NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "category" "public"."receptions_category_enum" NOT NULL,
                "items" jsonb NOT NULL,
                "tempC" double precision,
                "maxC" double precision,
                "packagingOk" boolean NOT NULL,
                "vehicleOk" boolean NOT NULL,
                "decision" "public"."receptions_decision_enum" NOT NULL,
                "reason" text,
                "notePhotoKey" text,
                "anomalyId" text,
                "userId" text NOT NULL,
                CONSTRAINT "CHK_11a6653d29a7fc9e8f48278b04" CHECK (
                    "tempC" BETWEEN -40 AND 300
                ),
                CONSTRAINT "PK_787db20bf19dc92c9cc32081ef3" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f4673297730ccbed05a3b89145" ON "receptions" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "suppliers" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "name" text NOT NULL,
                "category" text NOT NULL,
                "contact" text,
                "archived" boolean NOT NULL,
                CONSTRAINT "PK_d7d6196c5204908ce4aec3d4fb6" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_241abb9e9ea7bcd1d756432b82" ON "suppliers" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."audit_entries_action_enum" AS ENUM(
                'create',
                'transition',
                'edit',
                'delete',
                'withdraw'
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "audit_entries" (
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "revision" bigint,
                "recordType" text NOT NULL,
                "recordId" text NOT NULL,
                "action" "public"."audit_entries_action_enum" NOT NULL,
                "isSuperseded" boolean NOT NULL,
                "userId" text,
                "at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "reason" text,
                "before" json,
                "after" json NOT NULL,
                CONSTRAINT "PK_12ec3694c14ae8ebb3daa6860dd" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_54b48322e043bb79834a3026ab" ON "audit_entries" ("establishmentId", "revision")
            WHERE revision IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "restores" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "restoredAt" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_1616b6cbb2df0bdeb75607c91f8" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."temp_readings_kind_enum" AS ENUM('storage', 'cooling', 'service')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."temp_readings_servicetype_enum" AS ENUM('hot', 'cold')
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."temp_readings_status_enum" AS ENUM('ok', 'alert')
        `);
    await queryRunner.query(`
            CREATE TABLE "temp_readings" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "kind" "public"."temp_readings_kind_enum" NOT NULL,
                "equipmentId" text,
                "product" text,
                "serviceType" "public"."temp_readings_servicetype_enum",
                "tempC" double precision NOT NULL,
                "minC" double precision,
                "maxC" double precision,
                "status" "public"."temp_readings_status_enum" NOT NULL,
                "takenAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "comment" text,
                "userId" text NOT NULL,
                CONSTRAINT "CHK_5c5f537c6e8c22a4d0f18c27c6" CHECK (
                    "tempC" BETWEEN -40 AND 300
                ),
                CONSTRAINT "PK_67436976a4d2849bb26c94c0f28" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a22b69208667b144584c50dad7" ON "temp_readings" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            CREATE TYPE "public"."users_role_enum" AS ENUM('manager', 'staff')
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "revision" bigint NOT NULL,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updatedAt" TIMESTAMP WITH TIME ZONE,
                "editedAt" TIMESTAMP WITH TIME ZONE,
                "deletedAt" TIMESTAMP WITH TIME ZONE,
                "establishmentId" uuid NOT NULL,
                "id" text NOT NULL,
                "email" text,
                "displayName" text NOT NULL,
                "role" "public"."users_role_enum" NOT NULL,
                "active" boolean NOT NULL,
                "lastSyncAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "users_email_key" UNIQUE ("email"),
                CONSTRAINT "UQ_a3ffb1c0c8416b9fc6f907b7433" UNIQUE ("id"),
                CONSTRAINT "PK_4f1bdcb8d8ef436ee10c96b0c90" PRIMARY KEY ("establishmentId", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_783437bd35603dadbacf7fba5b" ON "users" ("establishmentId", "revision")
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies"
            ADD CONSTRAINT "FK_289da2420784ee1a7b5005771dd" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies"
            ADD CONSTRAINT "FK_5f3e991767f7211626ca8ada2f8" FOREIGN KEY ("establishmentId", "closedBy") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies"
            ADD CONSTRAINT "FK_6ac056dca5547dd47b17ba5844d" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies"
            ADD CONSTRAINT "FK_7c7b9c790cdf0cb634218159c0e" FOREIGN KEY ("establishmentId", "equipmentId") REFERENCES "equipment"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "corrective_actions"
            ADD CONSTRAINT "FK_1187842e37f07e8cf4416561b38" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "corrective_actions"
            ADD CONSTRAINT "FK_518ad64493f118a14a3277c98d5" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "credentials"
            ADD CONSTRAINT "FK_8d3a07b8e994962efe57ebd0f20" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "refresh_tokens"
            ADD CONSTRAINT "FK_610102b60fea1455310ccd299de" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reset_codes"
            ADD CONSTRAINT "FK_46ee21d2af258e0b7b46ca605fe" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "calendars"
            ADD CONSTRAINT "FK_581a2bfc62296935d3aca7a666e" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "closures"
            ADD CONSTRAINT "FK_c260668ed748d9098219bf5d534" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "closures"
            ADD CONSTRAINT "FK_ab7c1c40ef4a7610223f568f86f" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "closures"
            ADD CONSTRAINT "FK_710da68c1072cb1bdb0782fc65f" FOREIGN KEY ("establishmentId", "equipmentId") REFERENCES "equipment"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_checkpoints"
            ADD CONSTRAINT "FK_d017cc2b2139112c4e4267758e2" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_records"
            ADD CONSTRAINT "FK_57b3e59059723c76b6060ccf1a3" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_records"
            ADD CONSTRAINT "FK_043fb1a3cf660f262bd4ef79f46" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_records"
            ADD CONSTRAINT "FK_f490f5e3e3a982460e490b7b99d" FOREIGN KEY ("establishmentId", "taskId") REFERENCES "cleaning_tasks"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_tasks"
            ADD CONSTRAINT "FK_0673aff08abd3da833cf1dcad8a" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cooling_cycles"
            ADD CONSTRAINT "FK_e6906375fe59320a7f8346fcf94" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cooling_cycles"
            ADD CONSTRAINT "FK_818bd41515e0a302188b2501382" FOREIGN KEY ("establishmentId", "endedBy") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cooling_cycles"
            ADD CONSTRAINT "FK_20f41b227646346084485343664" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "equipment"
            ADD CONSTRAINT "FK_9ad792702da514dd77bcebb749f" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "label_photos"
            ADD CONSTRAINT "FK_c0db949c7296fbfe40c107e4881" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "label_photos"
            ADD CONSTRAINT "FK_b20f2e0409a881e50bcb582c2d2" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "photos"
            ADD CONSTRAINT "FK_e6d13635ac4bd6be2111c08cc9c" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notification_settings"
            ADD CONSTRAINT "FK_5a8ffc3b89343043c9440d631e2" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails"
            ADD CONSTRAINT "FK_eb96ca0892bbdbb4aed19c23b33" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails"
            ADD CONSTRAINT "FK_a9c8def029e0b026b45c2392b24" FOREIGN KEY ("establishmentId", "anomalyId") REFERENCES "anomalies"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "oil_logs"
            ADD CONSTRAINT "FK_5d98cf702dc837e0caa98bcf94d" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "oil_logs"
            ADD CONSTRAINT "FK_738b8cce17452635dec98f004d0" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "oil_logs"
            ADD CONSTRAINT "FK_828a172ff7edc0988b94ef3b3bc" FOREIGN KEY ("establishmentId", "fryerId") REFERENCES "equipment"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "receptions"
            ADD CONSTRAINT "FK_96185f6a47b117e0aa6db6f75c4" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "receptions"
            ADD CONSTRAINT "FK_c0e93ef8a64e224b55332a2f150" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "receptions"
            ADD CONSTRAINT "FK_7206c6408dc0fc6237caf65ce1f" FOREIGN KEY ("establishmentId", "supplierId") REFERENCES "suppliers"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "suppliers"
            ADD CONSTRAINT "FK_d6ac503f576d02fa12c486f88e0" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries"
            ADD CONSTRAINT "FK_1c037d9eb076f83951ccea7449a" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "temp_readings"
            ADD CONSTRAINT "FK_6e7ac2609cb0dfc74e530d3a121" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "temp_readings"
            ADD CONSTRAINT "FK_422d8b1facadeca716a7adfb151" FOREIGN KEY ("establishmentId", "userId") REFERENCES "users"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "temp_readings"
            ADD CONSTRAINT "FK_85dddda60abe73244fa6f7a5044" FOREIGN KEY ("establishmentId", "equipmentId") REFERENCES "equipment"("establishmentId", "id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_e8a10b3ce6be9dfc91b7f6946f8" FOREIGN KEY ("establishmentId") REFERENCES "establishments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_e8a10b3ce6be9dfc91b7f6946f8"
        `);
    await queryRunner.query(`
            ALTER TABLE "temp_readings" DROP CONSTRAINT "FK_85dddda60abe73244fa6f7a5044"
        `);
    await queryRunner.query(`
            ALTER TABLE "temp_readings" DROP CONSTRAINT "FK_422d8b1facadeca716a7adfb151"
        `);
    await queryRunner.query(`
            ALTER TABLE "temp_readings" DROP CONSTRAINT "FK_6e7ac2609cb0dfc74e530d3a121"
        `);
    await queryRunner.query(`
            ALTER TABLE "audit_entries" DROP CONSTRAINT "FK_1c037d9eb076f83951ccea7449a"
        `);
    await queryRunner.query(`
            ALTER TABLE "suppliers" DROP CONSTRAINT "FK_d6ac503f576d02fa12c486f88e0"
        `);
    await queryRunner.query(`
            ALTER TABLE "receptions" DROP CONSTRAINT "FK_7206c6408dc0fc6237caf65ce1f"
        `);
    await queryRunner.query(`
            ALTER TABLE "receptions" DROP CONSTRAINT "FK_c0e93ef8a64e224b55332a2f150"
        `);
    await queryRunner.query(`
            ALTER TABLE "receptions" DROP CONSTRAINT "FK_96185f6a47b117e0aa6db6f75c4"
        `);
    await queryRunner.query(`
            ALTER TABLE "oil_logs" DROP CONSTRAINT "FK_828a172ff7edc0988b94ef3b3bc"
        `);
    await queryRunner.query(`
            ALTER TABLE "oil_logs" DROP CONSTRAINT "FK_738b8cce17452635dec98f004d0"
        `);
    await queryRunner.query(`
            ALTER TABLE "oil_logs" DROP CONSTRAINT "FK_5d98cf702dc837e0caa98bcf94d"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails" DROP CONSTRAINT "FK_a9c8def029e0b026b45c2392b24"
        `);
    await queryRunner.query(`
            ALTER TABLE "pending_emails" DROP CONSTRAINT "FK_eb96ca0892bbdbb4aed19c23b33"
        `);
    await queryRunner.query(`
            ALTER TABLE "notification_settings" DROP CONSTRAINT "FK_5a8ffc3b89343043c9440d631e2"
        `);
    await queryRunner.query(`
            ALTER TABLE "photos" DROP CONSTRAINT "FK_e6d13635ac4bd6be2111c08cc9c"
        `);
    await queryRunner.query(`
            ALTER TABLE "label_photos" DROP CONSTRAINT "FK_b20f2e0409a881e50bcb582c2d2"
        `);
    await queryRunner.query(`
            ALTER TABLE "label_photos" DROP CONSTRAINT "FK_c0db949c7296fbfe40c107e4881"
        `);
    await queryRunner.query(`
            ALTER TABLE "equipment" DROP CONSTRAINT "FK_9ad792702da514dd77bcebb749f"
        `);
    await queryRunner.query(`
            ALTER TABLE "cooling_cycles" DROP CONSTRAINT "FK_20f41b227646346084485343664"
        `);
    await queryRunner.query(`
            ALTER TABLE "cooling_cycles" DROP CONSTRAINT "FK_818bd41515e0a302188b2501382"
        `);
    await queryRunner.query(`
            ALTER TABLE "cooling_cycles" DROP CONSTRAINT "FK_e6906375fe59320a7f8346fcf94"
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_tasks" DROP CONSTRAINT "FK_0673aff08abd3da833cf1dcad8a"
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_records" DROP CONSTRAINT "FK_f490f5e3e3a982460e490b7b99d"
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_records" DROP CONSTRAINT "FK_043fb1a3cf660f262bd4ef79f46"
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_records" DROP CONSTRAINT "FK_57b3e59059723c76b6060ccf1a3"
        `);
    await queryRunner.query(`
            ALTER TABLE "cleaning_checkpoints" DROP CONSTRAINT "FK_d017cc2b2139112c4e4267758e2"
        `);
    await queryRunner.query(`
            ALTER TABLE "closures" DROP CONSTRAINT "FK_710da68c1072cb1bdb0782fc65f"
        `);
    await queryRunner.query(`
            ALTER TABLE "closures" DROP CONSTRAINT "FK_ab7c1c40ef4a7610223f568f86f"
        `);
    await queryRunner.query(`
            ALTER TABLE "closures" DROP CONSTRAINT "FK_c260668ed748d9098219bf5d534"
        `);
    await queryRunner.query(`
            ALTER TABLE "calendars" DROP CONSTRAINT "FK_581a2bfc62296935d3aca7a666e"
        `);
    await queryRunner.query(`
            ALTER TABLE "reset_codes" DROP CONSTRAINT "FK_46ee21d2af258e0b7b46ca605fe"
        `);
    await queryRunner.query(`
            ALTER TABLE "refresh_tokens" DROP CONSTRAINT "FK_610102b60fea1455310ccd299de"
        `);
    await queryRunner.query(`
            ALTER TABLE "credentials" DROP CONSTRAINT "FK_8d3a07b8e994962efe57ebd0f20"
        `);
    await queryRunner.query(`
            ALTER TABLE "corrective_actions" DROP CONSTRAINT "FK_518ad64493f118a14a3277c98d5"
        `);
    await queryRunner.query(`
            ALTER TABLE "corrective_actions" DROP CONSTRAINT "FK_1187842e37f07e8cf4416561b38"
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies" DROP CONSTRAINT "FK_7c7b9c790cdf0cb634218159c0e"
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies" DROP CONSTRAINT "FK_6ac056dca5547dd47b17ba5844d"
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies" DROP CONSTRAINT "FK_5f3e991767f7211626ca8ada2f8"
        `);
    await queryRunner.query(`
            ALTER TABLE "anomalies" DROP CONSTRAINT "FK_289da2420784ee1a7b5005771dd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_783437bd35603dadbacf7fba5b"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."users_role_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a22b69208667b144584c50dad7"
        `);
    await queryRunner.query(`
            DROP TABLE "temp_readings"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."temp_readings_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."temp_readings_servicetype_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."temp_readings_kind_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "restores"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_54b48322e043bb79834a3026ab"
        `);
    await queryRunner.query(`
            DROP TABLE "audit_entries"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."audit_entries_action_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_241abb9e9ea7bcd1d756432b82"
        `);
    await queryRunner.query(`
            DROP TABLE "suppliers"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f4673297730ccbed05a3b89145"
        `);
    await queryRunner.query(`
            DROP TABLE "receptions"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."receptions_decision_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."receptions_category_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_de62e23b48d29cfab41467a763"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6780f0e518d11ff508131056e7"
        `);
    await queryRunner.query(`
            DROP TABLE "oil_logs"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."oil_logs_visual_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."oil_logs_type_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "pending_emails"
        `);
    await queryRunner.query(`
            DROP TABLE "notification_settings"
        `);
    await queryRunner.query(`
            DROP TABLE "photos"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7400ae311e665911c633db258d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f1cd5f7fb90ec61f01108926e6"
        `);
    await queryRunner.query(`
            DROP TABLE "label_photos"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."label_photos_uploadstate_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "establishments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_739f26986709cdbda6fc19778b"
        `);
    await queryRunner.query(`
            DROP TABLE "equipment"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."equipment_kind_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f762dd4d08ff6b5374bdfa0b28"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_284e9595a16b421f31d2a4432b"
        `);
    await queryRunner.query(`
            DROP TABLE "cooling_cycles"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."cooling_cycles_status_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_77d6611b010d0b632b0e71ed5f"
        `);
    await queryRunner.query(`
            DROP TABLE "cleaning_tasks"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."cleaning_tasks_frequency_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_54ba5709dfd7b2787c6052ac47"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_01d8e65562c084f4c50f388247"
        `);
    await queryRunner.query(`
            DROP TABLE "cleaning_records"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."cleaning_records_status_enum"
        `);
    await queryRunner.query(`
            DROP TABLE "cleaning_checkpoints"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3ab294800d549b09b73c4311fa"
        `);
    await queryRunner.query(`
            DROP TABLE "closures"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b922a12e7d6c51bffab9b24655"
        `);
    await queryRunner.query(`
            DROP TABLE "calendars"
        `);
    await queryRunner.query(`
            DROP TABLE "reset_codes"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."reset_codes_channel_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_610102b60fea1455310ccd299d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b25a58a00578bd1b7a01623d2d"
        `);
    await queryRunner.query(`
            DROP TABLE "refresh_tokens"
        `);
    await queryRunner.query(`
            DROP TABLE "credentials"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_adf017b05f981a2572d8406344"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3f11d5a61a96c56005d6b0d365"
        `);
    await queryRunner.query(`
            DROP TABLE "corrective_actions"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."corrective_actions_type_enum"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_8b6bd85367ec4509bcadffa2c0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_61c415df8b98b2b1d737b3da53"
        `);
    await queryRunner.query(`
            DROP TABLE "anomalies"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."anomalies_status_enum"
        `);
    await queryRunner.query(`
            DROP TYPE "public"."anomalies_sourcetype_enum"
        `);
  }
}
