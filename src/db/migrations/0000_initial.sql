CREATE TABLE `appeals` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text,
	`billId` text,
	`planId` text,
	`resultId` text,
	`previousAppealId` text,
	`isReviewed` integer NOT NULL,
	`coverageSource` text NOT NULL,
	`funding` text NOT NULL,
	`employerType` text NOT NULL,
	`level` text NOT NULL,
	`reason` text NOT NULL,
	`adjustmentCode` text NOT NULL,
	`careStatus` text NOT NULL,
	`patientRelation` text NOT NULL,
	`patientName` text NOT NULL,
	`memberId` text NOT NULL,
	`claimNumber` text NOT NULL,
	`service` text NOT NULL,
	`provider` text NOT NULL,
	`serviceDate` text,
	`amountCents` integer,
	`recipientName` text NOT NULL,
	`recipientAddress` text NOT NULL,
	`denialDate` text NOT NULL,
	`noticeWindowDays` integer,
	`customDeadline` text,
	`answers` text NOT NULL,
	`argument` text NOT NULL,
	`suggestedCodes` text NOT NULL,
	`evidenceTips` text NOT NULL,
	`letterEdits` text NOT NULL,
	`enclosures` text NOT NULL,
	`sentDate` text,
	`sendMethod` text,
	`trackingNumber` text NOT NULL,
	`sentLetter` text,
	`outcome` text,
	`outcomeDate` text,
	`recoveredCents` integer,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`billId`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`planId`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`resultId`) REFERENCES `tool_results`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`previousAppealId`) REFERENCES `appeals`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "coverageSource_enum" CHECK("coverageSource" IN ('employer', 'individual', 'medicare_advantage', 'part_d', 'original_medicare', 'medicaid', 'other')),
	CONSTRAINT "funding_enum" CHECK("funding" IN ('unknown', 'insured', 'self_funded')),
	CONSTRAINT "employerType_enum" CHECK("employerType" IN ('private', 'government', 'federal', 'church')),
	CONSTRAINT "level_enum" CHECK("level" IN ('first', 'second', 'external')),
	CONSTRAINT "reason_enum" CHECK("reason" IN ('medical_necessity', 'prior_authorization', 'out_of_network', 'emergency', 'experimental', 'coding', 'timely_filing', 'duplicate', 'excluded', 'coordination_of_benefits', 'step_therapy', 'preventive', 'parity', 'eligibility', 'other')),
	CONSTRAINT "careStatus_enum" CHECK("careStatus" IN ('received', 'waiting', 'ending', 'urgent')),
	CONSTRAINT "patientRelation_enum" CHECK("patientRelation" IN ('self', 'child', 'other')),
	CONSTRAINT "sendMethod_enum" CHECK("sendMethod" IN ('mail', 'fax', 'online', 'phone')),
	CONSTRAINT "outcome_enum" CHECK("outcome" IN ('won', 'partial', 'lost')),
	CONSTRAINT "serviceDate_date" CHECK("serviceDate" IS date("serviceDate")),
	CONSTRAINT "denialDate_date" CHECK("denialDate" IS date("denialDate")),
	CONSTRAINT "customDeadline_date" CHECK("customDeadline" IS date("customDeadline")),
	CONSTRAINT "sentDate_date" CHECK("sentDate" IS date("sentDate")),
	CONSTRAINT "outcomeDate_date" CHECK("outcomeDate" IS date("outcomeDate")),
	CONSTRAINT "amountCents_range" CHECK("amountCents" BETWEEN 0 AND 1000000000 AND "amountCents" = round("amountCents")),
	CONSTRAINT "recoveredCents_range" CHECK("recoveredCents" BETWEEN 0 AND 1000000000 AND "recoveredCents" = round("recoveredCents"))
);
--> statement-breakpoint
CREATE INDEX `appeals_document` ON `appeals` (`documentId`);--> statement-breakpoint
CREATE INDEX `appeals_bill` ON `appeals` (`billId`);--> statement-breakpoint
CREATE INDEX `appeals_result` ON `appeals` (`resultId`);--> statement-breakpoint
CREATE INDEX `appeals_previous` ON `appeals` (`previousAppealId`);--> statement-breakpoint
CREATE TABLE `bills` (
	`id` text PRIMARY KEY NOT NULL,
	`planId` text,
	`provider` text NOT NULL,
	`serviceDate` text,
	`dueDate` text,
	`totalCents` integer,
	`owedCents` integer,
	`eobOwedCents` integer,
	`status` text NOT NULL,
	`denied` integer NOT NULL,
	`notes` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`planId`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "status_enum" CHECK("status" IN ('new', 'analyzed', 'negotiating', 'appealing', 'resolved')),
	CONSTRAINT "serviceDate_date" CHECK("serviceDate" IS date("serviceDate")),
	CONSTRAINT "dueDate_date" CHECK("dueDate" IS date("dueDate")),
	CONSTRAINT "totalCents_range" CHECK("totalCents" BETWEEN 0 AND 1000000000 AND "totalCents" = round("totalCents")),
	CONSTRAINT "owedCents_range" CHECK("owedCents" BETWEEN 0 AND 1000000000 AND "owedCents" = round("owedCents")),
	CONSTRAINT "eobOwedCents_range" CHECK("eobOwedCents" BETWEEN 0 AND 1000000000 AND "eobOwedCents" = round("eobOwedCents"))
);
--> statement-breakpoint
CREATE INDEX `bills_plan` ON `bills` (`planId`);--> statement-breakpoint
CREATE INDEX `bills_date` ON `bills` (`serviceDate`,`createdAt`);--> statement-breakpoint
CREATE INDEX `bills_status_date` ON `bills` (`status`,`serviceDate`,`createdAt`);--> statement-breakpoint
CREATE TABLE `calls` (
	`id` text PRIMARY KEY NOT NULL,
	`appealId` text,
	`billId` text,
	`date` text NOT NULL,
	`contactName` text NOT NULL,
	`referenceNumber` text NOT NULL,
	`notes` text NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`appealId`) REFERENCES `appeals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`billId`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "one_subject" CHECK(("appealId" IS NULL) <> ("billId" IS NULL)),
	CONSTRAINT "date_date" CHECK("date" IS date("date"))
);
--> statement-breakpoint
CREATE INDEX `calls_appeal` ON `calls` (`appealId`);--> statement-breakpoint
CREATE INDEX `calls_bill` ON `calls` (`billId`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`planId` text,
	`billId` text,
	`imagePaths` text NOT NULL,
	`createdAt` text NOT NULL,
	`ocrText` text NOT NULL,
	FOREIGN KEY (`planId`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`billId`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "kind_enum" CHECK("kind" IN ('eob', 'bill', 'denial', 'sbc'))
);
--> statement-breakpoint
CREATE INDEX `documents_created` ON `documents` (`createdAt`);--> statement-breakpoint
CREATE INDEX `documents_bill` ON `documents` (`billId`);--> statement-breakpoint
CREATE TABLE `enrollment_draft` (
	`id` integer PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	CONSTRAINT "id_range" CHECK("id" BETWEEN 1 AND 1 AND "id" = round("id"))
);
--> statement-breakpoint
CREATE TABLE `usage_records` (
	`id` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL,
	`position` integer NOT NULL,
	`name` text NOT NULL,
	`visits` integer NOT NULL,
	`specialistVisits` integer NOT NULL,
	`therapyVisits` integer NOT NULL,
	`prescriptionsMonthly` integer NOT NULL,
	`brandPrescriptionsMonthly` integer NOT NULL,
	`expectedProcedures` text NOT NULL,
	`prices` text NOT NULL,
	CONSTRAINT "visits_range" CHECK("visits" BETWEEN 0 AND 365 AND "visits" = round("visits")),
	CONSTRAINT "specialistVisits_range" CHECK("specialistVisits" BETWEEN 0 AND 365 AND "specialistVisits" = round("specialistVisits")),
	CONSTRAINT "therapyVisits_range" CHECK("therapyVisits" BETWEEN 0 AND 365 AND "therapyVisits" = round("therapyVisits")),
	CONSTRAINT "prescriptionsMonthly_range" CHECK("prescriptionsMonthly" BETWEEN 0 AND 365 AND "prescriptionsMonthly" = round("prescriptionsMonthly")),
	CONSTRAINT "brandPrescriptionsMonthly_range" CHECK("brandPrescriptionsMonthly" BETWEEN 0 AND 365 AND "brandPrescriptionsMonthly" = round("brandPrescriptionsMonthly"))
);
--> statement-breakpoint
CREATE TABLE `line_items` (
	`id` text PRIMARY KEY NOT NULL,
	`billId` text NOT NULL,
	`position` integer NOT NULL,
	`code` text,
	`modifier` text,
	`description` text NOT NULL,
	`serviceDate` text,
	`units` integer NOT NULL,
	`billedCents` integer NOT NULL,
	`allowedCents` integer,
	`planPaidCents` integer,
	`otherPaidCents` integer,
	`youOweCents` integer,
	`isDenied` integer DEFAULT false NOT NULL,
	`isCredit` integer NOT NULL,
	`flag` text,
	FOREIGN KEY (`billId`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "flag_enum" CHECK("flag" IN ('none', 'duplicate', 'overcharge', 'unbundled', 'coding')),
	CONSTRAINT "units_range" CHECK("units" BETWEEN 1 AND 9999 AND "units" = round("units")),
	CONSTRAINT "serviceDate_date" CHECK("serviceDate" IS date("serviceDate")),
	CONSTRAINT "billedCents_range" CHECK("billedCents" BETWEEN 0 AND 1000000000 AND "billedCents" = round("billedCents")),
	CONSTRAINT "allowedCents_range" CHECK("allowedCents" BETWEEN 0 AND 1000000000 AND "allowedCents" = round("allowedCents")),
	CONSTRAINT "planPaidCents_range" CHECK("planPaidCents" BETWEEN 0 AND 1000000000 AND "planPaidCents" = round("planPaidCents")),
	CONSTRAINT "otherPaidCents_range" CHECK("otherPaidCents" BETWEEN 0 AND 1000000000 AND "otherPaidCents" = round("otherPaidCents")),
	CONSTRAINT "youOweCents_range" CHECK("youOweCents" BETWEEN 0 AND 1000000000 AND "youOweCents" = round("youOweCents"))
);
--> statement-breakpoint
CREATE INDEX `line_items_bill` ON `line_items` (`billId`,`position`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`insurer` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`year` integer NOT NULL,
	`startDate` text,
	`coverageSource` text NOT NULL,
	`funding` text NOT NULL,
	`deductibleCents` integer NOT NULL,
	`deductibleMetCents` integer NOT NULL,
	`oopMaxCents` integer NOT NULL,
	`oopMetCents` integer NOT NULL,
	`coinsurancePct` integer NOT NULL,
	`amountsMetDate` text,
	`copays` text NOT NULL,
	`family` text,
	`outOfNetwork` text,
	`premiumCents` integer,
	`premiumFrequency` text NOT NULL,
	`isHsaEligible` integer NOT NULL,
	`employerHsaCents` integer,
	`hsaBalanceCents` integer,
	`fsaBalanceCents` integer,
	`fsaRule` text,
	`fsaDeadline` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	CONSTRAINT "type_enum" CHECK("type" IN ('ppo', 'hmo', 'epo', 'hdhp', 'other')),
	CONSTRAINT "coverageSource_enum" CHECK("coverageSource" IN ('employer', 'individual', 'medicare_advantage', 'part_d', 'original_medicare', 'medicaid', 'other')),
	CONSTRAINT "funding_enum" CHECK("funding" IN ('unknown', 'insured', 'self_funded')),
	CONSTRAINT "premiumFrequency_enum" CHECK("premiumFrequency" IN ('monthly', 'semimonthly', 'biweekly', 'weekly', 'yearly')),
	CONSTRAINT "fsaRule_enum" CHECK("fsaRule" IN ('forfeit', 'grace_period', 'carryover')),
	CONSTRAINT "year_range" CHECK("year" BETWEEN 2000 AND 2100 AND "year" = round("year")),
	CONSTRAINT "coinsurancePct_range" CHECK("coinsurancePct" BETWEEN 0 AND 100 AND "coinsurancePct" = round("coinsurancePct")),
	CONSTRAINT "startDate_date" CHECK("startDate" IS date("startDate")),
	CONSTRAINT "amountsMetDate_date" CHECK("amountsMetDate" IS date("amountsMetDate")),
	CONSTRAINT "fsaDeadline_date" CHECK("fsaDeadline" IS date("fsaDeadline")),
	CONSTRAINT "deductibleCents_range" CHECK("deductibleCents" BETWEEN 0 AND 1000000000 AND "deductibleCents" = round("deductibleCents")),
	CONSTRAINT "deductibleMetCents_range" CHECK("deductibleMetCents" BETWEEN 0 AND 1000000000 AND "deductibleMetCents" = round("deductibleMetCents")),
	CONSTRAINT "oopMaxCents_range" CHECK("oopMaxCents" BETWEEN 0 AND 1000000000 AND "oopMaxCents" = round("oopMaxCents")),
	CONSTRAINT "oopMetCents_range" CHECK("oopMetCents" BETWEEN 0 AND 1000000000 AND "oopMetCents" = round("oopMetCents")),
	CONSTRAINT "premiumCents_range" CHECK("premiumCents" BETWEEN 0 AND 1000000000 AND "premiumCents" = round("premiumCents")),
	CONSTRAINT "employerHsaCents_range" CHECK("employerHsaCents" BETWEEN 0 AND 1000000000 AND "employerHsaCents" = round("employerHsaCents")),
	CONSTRAINT "hsaBalanceCents_range" CHECK("hsaBalanceCents" BETWEEN 0 AND 1000000000 AND "hsaBalanceCents" = round("hsaBalanceCents")),
	CONSTRAINT "fsaBalanceCents_range" CHECK("fsaBalanceCents" BETWEEN 0 AND 1000000000 AND "fsaBalanceCents" = round("fsaBalanceCents"))
);
--> statement-breakpoint
CREATE TABLE `pending_purchase` (
	`id` integer PRIMARY KEY NOT NULL,
	`store` text NOT NULL,
	`receipt` text NOT NULL,
	CONSTRAINT "id_range" CHECK("id" BETWEEN 1 AND 1 AND "id" = round("id"))
);
--> statement-breakpoint
CREATE TABLE `result_reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`resultId` text NOT NULL,
	`date` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`resultId`) REFERENCES `tool_results`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `result_reminders_result` ON `result_reminders` (`resultId`);--> statement-breakpoint
CREATE TABLE `tool_results` (
	`id` text PRIMARY KEY NOT NULL,
	`tool` text NOT NULL,
	`title` text NOT NULL,
	`isSaved` integer NOT NULL,
	`billId` text,
	`status` text NOT NULL,
	`error` text,
	`createdAt` text NOT NULL,
	`hiddenWords` text NOT NULL,
	`input` text NOT NULL,
	`state` text NOT NULL,
	`structured` text,
	`outputText` text NOT NULL,
	FOREIGN KEY (`billId`) REFERENCES `bills`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "tool_enum" CHECK("tool" IN ('coverage', 'appeal', 'enrollment', 'eob', 'negotiator', 'estimator', 'prescription', 'mental_health', 'year_end')),
	CONSTRAINT "status_enum" CHECK("status" IN ('pending', 'streaming', 'done', 'failed'))
);
--> statement-breakpoint
CREATE INDEX `tool_results_saved` ON `tool_results` (`isSaved`,`createdAt`);--> statement-breakpoint
CREATE INDEX `tool_results_tool` ON `tool_results` (`isSaved`,`tool`,`createdAt`);--> statement-breakpoint
CREATE INDEX `tool_results_bill` ON `tool_results` (`billId`);--> statement-breakpoint
CREATE INDEX `tool_results_status` ON `tool_results` (`status`);--> statement-breakpoint
CREATE TABLE `entitlement` (
	`id` integer PRIMARY KEY NOT NULL,
	`premium` integer NOT NULL,
	`expiresAt` text,
	`freeRunsUsed` integer NOT NULL,
	`runsToday` integer NOT NULL,
	`runsDay` text,
	CONSTRAINT "id_range" CHECK("id" BETWEEN 1 AND 1 AND "id" = round("id")),
	CONSTRAINT "freeRunsUsed_range" CHECK("freeRunsUsed" BETWEEN 0 AND 3 AND "freeRunsUsed" = round("freeRunsUsed")),
	CONSTRAINT "runsDay_date" CHECK("runsDay" IS date("runsDay"))
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`phone` text NOT NULL,
	`memberId` text NOT NULL,
	`householdNames` text NOT NULL,
	CONSTRAINT "id_range" CHECK("id" BETWEEN 1 AND 1 AND "id" = round("id"))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text,
	`zip` text,
	`lockEnabled` integer NOT NULL,
	`disclaimerAcceptedAt` text,
	CONSTRAINT "id_range" CHECK("id" BETWEEN 1 AND 1 AND "id" = round("id"))
);
