from tickertile.services.ingestion.pipeline import ingest_batch

__all__ = ["ingest_batch"]
