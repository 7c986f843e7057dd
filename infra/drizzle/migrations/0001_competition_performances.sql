CREATE TABLE "competition_performances" (
	"task_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"basis" text NOT NULL,
	"performance" json,
	CONSTRAINT "competition_performances_task_id_user_id_pk" PRIMARY KEY("task_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "competition_members" ADD COLUMN "joined_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "competition_performances" ADD CONSTRAINT "competition_performances_task_id_competition_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."competition_tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "competition_performances" ADD CONSTRAINT "competition_performances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;