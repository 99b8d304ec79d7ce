CREATE TABLE "imported_rows" (
	"key" text NOT NULL,
	"source" text NOT NULL,
	"spot_id" uuid NOT NULL,
	CONSTRAINT "imported_rows_key_source_pk" PRIMARY KEY("key","source")
);
--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;