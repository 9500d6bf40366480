"""Sectors for rows that have only a Chinese or Korean industry classification."""

from tickertile.domain.sectors import SectorId, find_sector

# Keywords of the Korean Standard Industrial Classification, model-labelled with the closest
# sector. The first keyword that the text contains wins.
_KOREAN_KEYWORDS = {
    SectorId.FINANCIALS: "금융 보험 은행 신탁",
    SectorId.HEALTH_CARE: "의약 의료 자연과학",
    SectorId.INDUSTRIALS: "전지 전동기 기계 건설 엔지니어링 선박 항공 운송 도매 경비 구조용",
    SectorId.TECHNOLOGY: "반도체 전자부품 컴퓨터 소프트웨어 장비",
    SectorId.ENERGY: "석유",
    SectorId.UTILITIES: "전기업 가스 증기",
    SectorId.COMMUNICATION: "통신업 방송업 영화 광고 포털",
    SectorId.CONSUMER_STAPLES: "식품 음료 담배",
    SectorId.CONSUMER_CYCLICAL: "자동차 소매 의복 오락",
    SectorId.MATERIALS: "화학 금속 철강 플라스틱 고무 시멘트",
    SectorId.REAL_ESTATE: "부동산",
}


def find_local_sector(name: str) -> SectorId | None:
    return find_sector(name) or next(
        (
            sector
            for sector, keywords in _KOREAN_KEYWORDS.items()
            if any(keyword in name for keyword in keywords.split())
        ),
        None,
    )
