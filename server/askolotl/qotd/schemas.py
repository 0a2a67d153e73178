from askolotl.schemas import ApiModel


class QotdResponse(ApiModel):
    question: str
    answer: str
